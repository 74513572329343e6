import pg from 'pg';

/** SQLSTATE classes and codes. */
const TRANSIENT_STATE_PREFIXES = [
  '08', // connection exception
  '23503', // a referenced row was deleted concurrently, as by an account deletion or link
  '25006', // read-only transaction, as during a failover
  '25P03', // idle-in-transaction timeout
  '40', // deadlock or serialization failure
  '53', // insufficient resources, such as too many connections
  '55000', // the database is not accepting connections
  '57', // shutdown, terminated connection or statement timeout
];

const SOCKET_SYSCALLS = ['connect', 'getaddrinfo', 'read', 'write'];

/** pg gives these connection errors no code. */
const DRIVER_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout (expired|exceeded when trying to connect)$/;

/** True when the same request may succeed later. PostgreSQL is the only peer of a request handler. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_STATE_PREFIXES.some(prefix => error.code?.startsWith(prefix));
  }
  // Node reports one error for each address of a host name.
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  return SOCKET_SYSCALLS.includes(error.syscall ?? '') || DRIVER_MESSAGE.test(error.message);
}
