import { createSession, type Session } from '../../../src/stores/createSession';
import { createPersistence } from '../../../src/stores/persistence/createPersistence';
import { createBrowserDevice } from './createBrowserDevice';

/** Writes a session to the simulated phone, so that the app's next launch is signed in. */
export async function storeSession(credentials: Parameters<Session['signIn']>[0]): Promise<void> {
  const device = createBrowserDevice();
  const persistence = createPersistence(device);
  const session = createSession(device.secrets, persistence);
  await persistence.loadDeviceStores();
  await session.signIn(credentials);
}
