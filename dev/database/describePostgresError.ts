import pg from 'pg';

/** One line that names the cause of a connection or `create database` failure, and its fix. */
export function describePostgresError(
  error: unknown,
  { host, port, user }: Pick<pg.Client, 'host' | 'port' | 'user'>,
): string {
  const message = error instanceof Error ? error.message : String(error);
  const sqlState = error instanceof pg.DatabaseError ? error.code : undefined;
  if (sqlState === '28P01' || message.startsWith('SASL:')) {
    return `PostgreSQL refused the password of role "${user}": set PGPASSWORD, or put it in DATABASE_URL.`;
  }
  if (sqlState === '28000') {
    return `PostgreSQL does not accept role "${user}": run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL.`;
  }
  if (sqlState === '42501') {
    return `Role "${user}" may not create databases: as a superuser, run 'alter role "${user}" createdb'.`;
  }
  if (sqlState) return `PostgreSQL reported: ${message}`;
  return `PostgreSQL is unreachable at ${host}:${port}: start it, or set DATABASE_URL.`;
}
