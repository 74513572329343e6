import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { DataContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import type { AttemptLimit } from './attemptLimits';

const MS_PER_MINUTE = 60_000;
const WINDOW_MS = 15 * MS_PER_MINUTE;

/** Keeps email and IP addresses out of the table. */
function hashKey({ key }: AttemptLimit): Buffer {
  return hash('sha256', JSON.stringify(key), 'buffer');
}

/** Counts one attempt against each of `limits` in order. Refuses with 429 at the first exceeded. */
export async function countAttempt(context: DataContext, limits: AttemptLimit[]): Promise<void> {
  const now = context.getCurrentTime();
  const expiresAt = new Date(now.getTime() + WINDOW_MS).toISOString();
  await context.db
    .deleteFrom('attemptCounters')
    .where('expiresAt', '<=', now.toISOString())
    .execute();

  for (const limit of limits) {
    const counter = await context.db
      .insertInto('attemptCounters')
      .values({ keyHash: hashKey(limit), attemptCount: 1, expiresAt })
      .onConflict(conflict =>
        conflict
          .column('keyHash')
          .doUpdateSet({ attemptCount: sql`attempt_counters.attempt_count + 1` }),
      )
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (counter.attemptCount > limit.maxCount) {
      const count = Math.ceil((Date.parse(counter.expiresAt) - now.getTime()) / MS_PER_MINUTE);
      throw new RefusalError({ code: 'account_attempts_exceeded', values: { count } }, 429);
    }
  }
}

/**
 * Counts `attempt` only if it rejects. The count is taken first and refunded on success, so that
 * parallel guesses cannot pass the limit.
 */
export async function limitFailedAttempts<Result>(
  context: DataContext,
  limits: AttemptLimit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(context, limits);
  const result = await attempt();
  for (const limit of limits) {
    await context.db
      .updateTable('attemptCounters')
      .set({ attemptCount: sql`attempt_count - 1` })
      .where('keyHash', '=', hashKey(limit))
      .execute();
  }
  return result;
}
