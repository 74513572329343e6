import { once } from 'node:events';
import { parseSettings } from './settings';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startOrExit(): ReturnType<typeof startServer> {
  try {
    return await startServer(parseSettings(process.env));
  } catch (error) {
    console.error('The server failed to start.');
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const server = await startOrExit();

// Node would print every property of the error, including a database error's row values.
process.on('uncaughtException', error => {
  server.log.fatal({ err: error }, 'uncaught exception');
  process.exit(1);
});

await shutdownSignal;
server.log.info('shutdown started');
setTimeout(() => {
  server.log.error(`shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS);
await server.stop();
server.log.info('shutdown completed');
process.exit(0);
