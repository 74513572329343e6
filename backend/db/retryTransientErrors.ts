import { setTimeout as delay } from 'node:timers/promises';
import { isTransientDatabaseError } from '../http/isTransientDatabaseError';

const MAX_RETRY_COUNT = 5;
const RETRY_DELAY_MS = 1000;

/** Repeats `operation` after a transient database error. Rethrows any other error, and the last. */
export async function retryTransientErrors<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await operation();
    } catch (error) {
      const isTransient = error instanceof Error && isTransientDatabaseError(error);
      if (!isTransient || retryCount === MAX_RETRY_COUNT) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}
