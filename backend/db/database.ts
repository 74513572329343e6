import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** A transaction satisfies this type too. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

/** Rows carry dates and instants as the strings that the API sends, and counts as numbers. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, value => value);
  types.setTypeParser(TIMESTAMPTZ, value => new Date(value).toISOString());
  types.setTypeParser(INT8, Number);
  return types;
}

/**
 * For a pool's `stream` option. A server-side timeout cannot end a query whose host has stopped
 * answering, and pg's `query_timeout` would return that connection to the pool.
 */
export function createSocketWithTimeout(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

export function createPool(options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...options });
  // A lost connection rejects its query and leaves the pool. Without these listeners, its `error`
  // event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function connectDatabase(
  connectionString: string,
  poolOptions: pg.PoolConfig = {},
): Database {
  const pool = createPool({
    connectionString,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    types: createTypeParsers(),
    ...poolOptions,
  });
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
