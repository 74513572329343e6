import pLimit from 'p-limit';
import type { Database } from '../../db/database';

/** Changes with every publication, in whatever order concurrent ones commit. */
async function getPublicationVersion(db: Database): Promise<string> {
  const { rowCount, maxId } = await db
    .selectFrom('publications')
    .select(({ fn }) => [fn.countAll<number>().as('rowCount'), fn.max('id').as('maxId')])
    .executeTakeFirstOrThrow();
  return `${rowCount}:${maxId}`;
}

/**
 * Returns a function that resolves to a result of `loadValue` holding every publication committed
 * before the call. Calls that arrive during a version check share the next check, never the
 * running one.
 */
export function createPublicationCache<Value>(
  db: Database,
  loadValue: () => Promise<Value>,
): () => Promise<Value> {
  const runExclusively = pLimit(1);
  let cached: { version: string; value: Value } | undefined;
  let queuedCheck: Promise<Value> | undefined;

  async function checkVersion(): Promise<Value> {
    queuedCheck = undefined;
    const version = await getPublicationVersion(db);
    if (version !== cached?.version) cached = { version, value: await loadValue() };
    return cached.value;
  }

  return () => (queuedCheck ??= runExclusively(checkVersion));
}
