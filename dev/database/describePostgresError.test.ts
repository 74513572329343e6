import pg from 'pg';
import { expect, test } from 'vitest';
import { describePostgresError } from './describePostgresError';

const connection = { host: 'localhost', port: 5432, user: 'tester' };

function buildDatabaseError(code: string) {
  return Object.assign(new pg.DatabaseError('refused', 0, 'error'), { code });
}

test.each([
  [
    'an unreachable server',
    new Error('connect ECONNREFUSED'),
    'unreachable at localhost:5432: start it',
  ],
  ['a wrong password', buildDatabaseError('28P01'), 'set PGPASSWORD'],
  ['a missing password', new Error('SASL: client password must be a string'), 'set PGPASSWORD'],
  ['a missing role', buildDatabaseError('28000'), 'createuser --createdb tester'],
  [
    'a role that may not create databases',
    buildDatabaseError('42501'),
    'alter role "tester" createdb',
  ],
])('%s gets its fix', (_cause, error, expectedFix) => {
  expect(describePostgresError(error, connection)).toContain(expectedFix);
});
