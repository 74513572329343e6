import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { expect } from 'vitest';
import { migrationScripts } from '../../../backend/db/migrations';
import { signNotice } from '../../../dev/cashier/signNotice';
import { defaultSettings } from '../../../dev/defaultSettings';
import { insertAccount } from '../../factories/accounts';
import { buildRegistrationRequest, insertCourse } from '../../factories/courses';
import { huntingLicenseProduct, insertProduct, turkeyPermitProduct } from '../../factories/store';
import { buildTag } from '../../factories/tags';
import { createFailoverClient } from './createFailoverClient';
import { pollOptions, test } from './productionTest';

const USER_COUNT = 40;
const CONCURRENT_USER_COUNT = 5;
const COURSE_CAPACITY = 12;
const KILL_AT_ATTEMPT = 250;
const ATTEMPTS_BETWEEN_DISCONNECTS = 90;
const { harvestLimit } = turkeyPermitProduct;

/** Buys a license and a permit, sends one tag too many, then books two seats and cancels one. */
async function runUserScenario({ sendDuplicated }, { token }, { products, course }) {
  const lines = products.map(product => ({ productId: product.id }));
  const order = await sendDuplicated('POST /orders', { token, body: { id: randomUUID(), lines } });
  const notice = { orderId: order.id, paymentRef: order.id, amount: order.total, result: 'paid' };
  const signedNotice = signNotice(defaultSettings.PAYMENT_NOTICE_SECRET, notice);
  await sendDuplicated('POST /payments/notice', signedNotice);

  const licenses = await sendDuplicated('GET /licenses', { token });
  const licenseId = licenses.find(license => license.kind === 'permit').id;
  const takenAt = new Date().toISOString();
  const tags = Array.from({ length: harvestLimit + 1 }, () => buildTag({ licenseId, takenAt }));
  await Promise.all(tags.map(body => sendDuplicated('POST /tags', { token, body })));

  const registrations = [buildRegistrationRequest(course), buildRegistrationRequest(course)];
  await Promise.all(
    registrations.map(body => sendDuplicated('POST /registrations', { token, body })),
  );
  await sendDuplicated(`DELETE /registrations/${registrations[0].id}`, { token });
}

function createFaultInjector(deployment, servers) {
  // A server exits if it loses its connection while it migrates, so the faults must not overlap.
  const runExclusively = pLimit(1);

  async function killAndReplaceServer() {
    await servers.shift().sendSignal('SIGKILL');
    servers.push(await deployment.startServer());
  }

  return async (attemptNumber: number) => {
    if (attemptNumber === KILL_AT_ATTEMPT) await runExclusively(killAndReplaceServer);
    if (attemptNumber % ATTEMPTS_BETWEEN_DISCONNECTS === 0) {
      await runExclusively(deployment.terminateConnections);
    }
  };
}

/** The distinct outcomes among all users, and the state of the course. */
async function queryOutcome(db) {
  const users = await sql`
    select distinct
      (select array_agg(status) from orders where customer_record_id = customer.id) as orders,
      (select count(*) from licenses where customer_record_id = customer.id) as license_count,
      (select count(*) from tags where customer_record_id = customer.id) as tag_count
    from customer_records as customer`.execute(db);
  const course = await sql`
    select
      (select seats_taken from courses),
      count(*) filter (where status = 'registered') as registered_count,
      count(*) filter (where status = 'waitlisted') as waitlisted_count,
      count(*) filter (where status = 'cancelled') as cancelled_count
    from course_registrations`.execute(db);
  return { users: users.rows, course: course.rows[0] };
}

test('two servers that start together apply each migration once', async ({ deployment }) => {
  await Promise.all([deployment.startServer(), deployment.startServer()]);
  const query = sql`select name from kysely_migration order by name`;
  const { rows } = await query.execute(deployment.context.db);
  expect(rows.map(row => row.name)).toEqual(Object.keys(migrationScripts));
});

test(
  'a killed server and terminated database connections lose and duplicate nothing',
  { timeout: 180_000 },
  async ({ deployment }) => {
    const { context } = deployment;
    const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
    const limitConcurrency = pLimit(CONCURRENT_USER_COUNT);
    const accounts = await limitConcurrency.map(Array(USER_COUNT), () => insertAccount(context));
    const course = await insertCourse(context, { capacity: COURSE_CAPACITY });
    const products = [
      await insertProduct(context, huntingLicenseProduct),
      await insertProduct(context, turkeyPermitProduct),
    ];
    const client = createFailoverClient(servers, createFaultInjector(deployment, servers));

    await limitConcurrency.map(accounts, account =>
      runUserScenario(client, account, { products, course }),
    );

    expect(client.counts.unavailable).toBeGreaterThan(0);
    // The first query can fail on a connection that the last disconnect terminated.
    await expect
      .poll(() => queryOutcome(context.db), pollOptions)
      .toEqual({
        users: [{ orders: ['paid'], licenseCount: products.length, tagCount: harvestLimit }],
        course: {
          seatsTaken: COURSE_CAPACITY,
          registeredCount: COURSE_CAPACITY,
          waitlistedCount: USER_COUNT - COURSE_CAPACITY,
          cancelledCount: USER_COUNT,
        },
      });
    for (const server of servers) {
      await expect
        .poll(() => server.sendRequest('GET /health'), pollOptions)
        .toMatchObject({ status: 200 });
    }
  },
);
