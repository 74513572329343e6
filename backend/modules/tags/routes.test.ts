import { expect } from 'vitest';
import { toLocalDateTime, toTimestamp } from '../../../domain/dates/timestamp';
import { region } from '../../../region/region';
import { insertAccount } from '../../../test/factories/accounts';
import { insertLicense } from '../../../test/factories/store';
import { buildTag, HUNT_MORNING, springPermit } from '../../../test/factories/tags';
import { test } from '../../../test/support/backendTest';

async function insertHunter(backend, time: string, permitOverrides = {}) {
  backend.setTime(time);
  const account = await insertAccount(backend.context);
  const { token } = account;
  const permit = await insertLicense(backend.context, account, {
    ...springPermit,
    ...permitOverrides,
  });
  return {
    postTag: (overrides = {}) =>
      backend.sendRequest('POST /tags', {
        token,
        body: buildTag({ licenseId: permit.id, ...overrides }),
      }),
    listTags: async () => (await backend.sendRequest('GET /tags', { token })).body,
  };
}

test('concurrent tags cannot pass the limit', async ({ backend }) => {
  const hunter = await insertHunter(backend, HUNT_MORNING, { harvestLimit: 2 });
  const replies = await Promise.all(Array.from({ length: 6 }, () => hunter.postTag()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 422, 422, 422, 422]);
});

test('a last-day bird sent a week later is confirmed', async ({ backend }) => {
  const hunter = await insertHunter(backend, '2027-06-12T16:00:00Z');
  const reply = await hunter.postTag({ takenAt: '2027-06-05T23:59:00-04:00' });
  expect(reply.body.status).toBe('confirmed');
});

test.for([
  ['the day clocks go forward', '2027-03-14'],
  ['the day clocks go back', '2027-11-07'],
  ['the last day of the year', '2027-12-31'],
])('tags at 00:07 and 23:59 keep their date on a permit for %s', async ([, date], { backend }) => {
  const hunter = await insertHunter(backend, '2028-01-07T16:00:00Z', {
    validFrom: date,
    validTo: date,
  });
  const localTimes = ['23:59', '00:07'].map(time => ({ date, time }));
  for (const localTime of localTimes) {
    await hunter.postTag({ takenAt: toTimestamp(localTime, region.timeZone) });
  }
  const tags = await hunter.listTags();
  expect(tags.map(({ takenAt }) => toLocalDateTime(takenAt, region.timeZone))).toEqual(localTimes);
});

test('a revoked permit takes no tag', async ({ backend }) => {
  const hunter = await insertHunter(backend, HUNT_MORNING, { status: 'revoked' });
  expect((await hunter.postTag()).body.code).toBe('tag_permit_revoked');
});

test('GET /tags lists only the caller’s tags', async ({ backend }) => {
  const hunter = await insertHunter(backend, HUNT_MORNING);
  const otherHunter = await insertHunter(backend, HUNT_MORNING);
  const { body: tag } = await hunter.postTag();
  await otherHunter.postTag();
  expect(await hunter.listTags()).toEqual([tag]);
});
