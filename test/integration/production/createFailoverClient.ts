import type { ServerProcess } from './startServerProcess';

const MAX_ATTEMPT_COUNT = 30;

/**
 * A load balancer and a retrying client in one: sends each attempt to the next of `servers`, which
 * the caller may change, and retries after a dropped connection or a 503.
 */
export function createFailoverClient(
  servers: ServerProcess[],
  onAttempt: (attemptNumber: number) => Promise<void>,
) {
  const counts = { attempted: 0, unavailable: 0 };

  async function sendRequest(requestLine: string, options) {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      const attemptNumber = ++counts.attempted;
      await onAttempt(attemptNumber);
      const server = servers[attemptNumber % servers.length];
      const response = await server.sendRequest(requestLine, options).catch(() => null);
      if (!response) continue;
      if (response.status < 500) return response;
      if (response.status !== 503) {
        throw new Error(`${requestLine} answered ${response.status}:\n${server.getOutput()}`);
      }
      counts.unavailable++;
    }
    throw new Error(`${requestLine} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  /** Sends a request twice at once, as a double tap does, and resolves to the first body. */
  async function sendDuplicated(requestLine: string, options) {
    const [first, second] = await Promise.all([
      sendRequest(requestLine, options),
      sendRequest(requestLine, options),
    ]);
    if (first.status !== second.status) {
      throw new Error(`${requestLine} answered both ${first.status} and ${second.status}`);
    }
    return first.body;
  }

  return { counts, sendDuplicated };
}
