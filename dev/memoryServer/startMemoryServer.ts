import { createHttpServer } from '../../backend/http/createHttpServer';
import { LOOPBACK } from '../servers/listenOnLoopback';
import { startFaultProxy } from '../servers/startFaultProxy';
import { registerAccountHandlers } from './accountHandlers';
import { registerCourseHandlers } from './courseHandlers';
import { registerFieldRecordHandlers } from './fieldRecordHandlers';
import { createMemoryState } from './memoryState';
import { registerPlaceHandlers } from './placeHandlers';
import { registerStoreHandlers } from './storeHandlers';

/**
 * The specification's routes over in-memory maps, behind the fault switch. Tests read and fill
 * `records` directly.
 */
export async function startMemoryServer(getCurrentTime = () => new Date()) {
  const state = createMemoryState(getCurrentTime);
  const server = createHttpServer(
    async token => {
      const userId = state.userIdsByToken.get(token);
      return userId ? { userId, customerRecordId: userId } : undefined;
    },
    { forceCloseConnections: true },
  );
  const records = {
    ...state,
    ...registerAccountHandlers(server, state),
    ...registerPlaceHandlers(server, state),
    ...registerStoreHandlers(server, state),
    ...registerFieldRecordHandlers(server, state),
    ...registerCourseHandlers(server, state),
  };
  const faultProxy = await startFaultProxy(await server.listen({ host: LOOPBACK, port: 0 }));

  async function stop(): Promise<void> {
    faultProxy.stop();
    await server.close();
  }

  return { url: faultProxy.url, server, records, faultProxy, stop };
}
