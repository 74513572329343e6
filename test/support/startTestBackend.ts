import { createTemporaryDatabase } from '../../dev/database/manageDatabases';
import { startBackend } from '../../dev/servers/startBackend';
import { createRequestSender } from './createRequestSender';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** The real backend on a throw-away database, with a clock that the test can move. */
export async function startTestBackend({
  templateName = process.env.EMPTY_TEMPLATE_DATABASE,
  settings = {},
} = {}) {
  const database = await createTemporaryDatabase(templateName);
  let clockOffsetMs = 0;
  const backend = await startBackend(
    { DATABASE_URL: database.url, ...settings },
    () => new Date(Date.now() + clockOffsetMs),
  );
  return {
    ...backend,
    db: backend.context.db,
    sendRequest: createRequestSender(backend.server),
    /** The clock keeps running from `instant`. */
    setTime(instant: string) {
      clockOffsetMs = Date.parse(instant) - Date.now();
    },
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}
