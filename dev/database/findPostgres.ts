import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** The server that `psql` would reach. `pg` itself reads `PGPASSWORD` and `~/.pgpass`. */
function findLocalServerUrl(): string {
  const port = process.env.PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const host = process.env.PGHOST || socketDirectory || 'localhost';
  const user = process.env.PGUSER || userInfo().username;
  return `postgresql:///?${new URLSearchParams({ host, port, user })}`;
}

const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)\/?([^?]*)(.*)$/;

/** Splits by pattern because `URL` rejects the socket form `postgresql://user@/name?host=/tmp`. */
export function parseDatabaseUrl(databaseUrl: string) {
  const [, authority, path = '', query = ''] = DATABASE_URL_PATTERN.exec(databaseUrl) ?? [];
  if (!authority) throw new Error('DATABASE_URL must have the form postgresql://user@host/name.');
  return { authority, databaseName: decodeURIComponent(path), query };
}

/** The URL of `databaseName` on the server of `DATABASE_URL`, or else on the local server. */
export function getDatabaseUrl(databaseName: string): string {
  const { authority, query } = parseDatabaseUrl(process.env.DATABASE_URL || findLocalServerUrl());
  return `${authority}/${encodeURIComponent(databaseName)}${query}`;
}
