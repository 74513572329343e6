import { expect, vi } from 'vitest';
import { insertAccount } from '../../../../test/factories/accounts';
import { buildRegistrationRequest } from '../../../../test/factories/courses';
import { test } from '../../../../test/support/agencyTest';

function importCourse(
  agency,
  { code = 'HS-1', time = '9:00 AM', capacity = 2 } = {},
  ...flags: string[]
) {
  const header = 'Code,Type,Title,Date,Time,Capacity,Venue,Town,Latitude,Longitude';
  const line = `${code},Safety course,Hunter safety,9/11/27,${time},${capacity},Test Hall,Augusta,44.31,-69.78`;
  return agency.importCsv('courses', [header, line], ...flags);
}

/** Fills both seats and waitlists a third participant. Returns a function that lists their statuses. */
async function importFullCourse(agency, backend) {
  await importCourse(agency);
  const { token } = await insertAccount(backend.context);
  for (const participantName of ['Test First', 'Test Second', 'Test Third']) {
    const body = buildRegistrationRequest({ id: 'hs-1' }, { participantName });
    await backend.sendRequest('POST /registrations', { token, body });
  }
  return async () =>
    (await backend.sendRequest('GET /registrations', { token })).body.map(({ status }) => status);
}

test("a course starts at its time in the region's time zone", async ({ agency, backend }) => {
  await importCourse(agency);
  expect((await backend.sendRequest('GET /courses')).body).toMatchObject([
    { id: 'hs-1', start: '2027-09-11T13:00:00.000Z' },
  ]);
});

test('a larger capacity gives seats to the waitlist', async ({ agency, backend }) => {
  const listStatuses = await importFullCourse(agency, backend);
  await importCourse(agency, { capacity: 3 });
  expect(await listStatuses()).toEqual(['registered', 'registered', 'registered']);
});

test('a capacity below the seats taken is refused', async ({ agency, backend }) => {
  await importFullCourse(agency, backend);
  expect((await importCourse(agency, { capacity: 1 })).errorOutput).toContain(
    '2 seats are already taken',
  );
});

test('a new time is emailed to the registered and the waitlisted', async ({ agency, backend }) => {
  await importFullCourse(agency, backend);
  await importCourse(agency, { time: '1:00 PM' });
  await vi.waitFor(
    () =>
      expect(
        backend.mailCatcher.messages.filter(({ text }) => text.includes('1:00 PM')),
      ).toHaveLength(3),
    { timeout: 30_000 },
  );
});

test('--replace cancels a missing course that nobody has booked', async ({ agency, backend }) => {
  await importCourse(agency);
  await importCourse(agency, { code: 'HS-2' }, '--replace');
  expect((await backend.sendRequest('GET /courses')).body).toMatchObject([{ id: 'hs-2' }]);
});

test('--replace refuses to cancel a course that has participants', async ({ agency, backend }) => {
  await importFullCourse(agency, backend);
  expect((await importCourse(agency, { code: 'HS-2' }, '--replace')).errorOutput).toContain(
    'use cancel-course first',
  );
});

test('cancel-course cancels every registration', async ({ agency, backend }) => {
  const listStatuses = await importFullCourse(agency, backend);
  expect((await agency.runAgency('cancel-course', 'HS-1')).output).toContain(
    'emailed 3 participants',
  );
  expect(await listStatuses()).toEqual(['cancelled', 'cancelled', 'cancelled']);
});

test('importing a canceled course does not reopen it', async ({ agency, backend }) => {
  await importCourse(agency);
  await agency.runAgency('cancel-course', 'hs-1');
  expect((await importCourse(agency)).output).toContain('a new session needs a new code');
  expect((await backend.sendRequest('GET /courses')).body).toEqual([]);
});
