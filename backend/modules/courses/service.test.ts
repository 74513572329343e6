import { expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import { buildRegistrationRequest, insertCourse } from '../../../test/factories/courses';
import { test } from '../../../test/support/backendTest';
import { signUpWithProfile } from '../../../test/support/describeContract';
import { takeMail } from '../../../test/support/takeMail';
import { cancelCourse } from './cancelCourse';
import { promoteWaitlisted } from './promoteWaitlisted';

/** Registers one participant, from a new account unless `account` is given. */
async function registerParticipant(backend, course, account?) {
  const { token, user } = account ?? (await insertAccount(backend.context));
  const body = buildRegistrationRequest(course);
  const response = await backend.sendRequest('POST /registrations', { token, body });
  return {
    id: body.id,
    email: user.email,
    reply: response.body,
    cancelRegistration: () => backend.sendRequest(`DELETE /registrations/${body.id}`, { token }),
    fetchRegistration: async () =>
      (await backend.sendRequest('GET /registrations', { token })).body[0],
  };
}

/** A course with one seat, taken, and two participants on its waitlist. */
async function insertFullCourse(backend, seatedAccount?) {
  const course = await insertCourse(backend.context, { capacity: 1 });
  const seated = await registerParticipant(backend, course, seatedAccount);
  const firstWaitlisted = await registerParticipant(backend, course);
  const secondWaitlisted = await registerParticipant(backend, course);
  return { course, seated, firstWaitlisted, secondWaitlisted };
}

test('fifty people racing for 20 seats are seated and waitlisted in order', async ({ backend }) => {
  const course = await insertCourse(backend.context, { capacity: 20 });

  const participants = await Promise.all(
    Array.from({ length: 50 }, () => registerParticipant(backend, course)),
  );

  const arrivals = await backend.db
    .selectFrom('courseRegistrations')
    .select('id')
    .orderBy('sequence')
    .execute();
  const replies = arrivals.map(({ id }) => participants.find(entry => entry.id === id).reply);
  expect(replies).toMatchObject([
    ...Array.from({ length: 20 }, () => ({ status: 'registered' })),
    ...Array.from({ length: 30 }, (_, index) => ({
      status: 'waitlisted',
      waitlistPosition: index + 1,
    })),
  ]);
});

test('a cancellation promotes the first in line and advances the rest', async ({ backend }) => {
  const { seated, firstWaitlisted, secondWaitlisted } = await insertFullCourse(backend);

  await seated.cancelRegistration();

  expect(await firstWaitlisted.fetchRegistration()).toMatchObject({ status: 'registered' });
  expect(await secondWaitlisted.fetchRegistration()).toMatchObject({ waitlistPosition: 1 });
});

test('concurrent cancellations of one registration free one seat', async ({ backend }) => {
  const course = await insertCourse(backend.context, { seatsTaken: 5 });
  const { cancelRegistration } = await registerParticipant(backend, course);

  const responses = await Promise.all([cancelRegistration(), cancelRegistration()]);

  const expected = { body: { status: 'cancelled', course: { seatsTaken: 5 } } };
  expect(responses).toMatchObject([expected, expected]);
});

test('leaving the waitlist frees no seat', async ({ backend }) => {
  const { firstWaitlisted, secondWaitlisted } = await insertFullCourse(backend);

  await firstWaitlisted.cancelRegistration();

  expect(await secondWaitlisted.fetchRegistration()).toMatchObject({ waitlistPosition: 1 });
});

test('a participant who cancels and registers again joins the end of the waitlist', async ({
  backend,
}) => {
  const account = await insertAccount(backend.context);
  const { course, seated } = await insertFullCourse(backend, account);
  await seated.cancelRegistration();

  const body = buildRegistrationRequest(course, { participantName: seated.reply.participantName });
  const response = await backend.sendRequest('POST /registrations', { token: account.token, body });

  expect(response.body.waitlistPosition).toBe(2);
});

test('the 61st registration request in one window gets 429', async ({ backend }) => {
  const { token } = await insertAccount(backend.context);
  const body = buildRegistrationRequest(await insertCourse(backend.context));
  const sendRegistration = () => backend.sendRequest('POST /registrations', { token, body });

  await Promise.all(Array.from({ length: 60 }, sendRegistration));

  expect((await sendRegistration()).status).toBe(429);
});

test('a registration cannot be cancelled after the start', async ({ backend }) => {
  const { seated } = await insertFullCourse(backend);
  await backend.db.updateTable('courses').set({ start: '2020-05-09T13:00:00Z' }).execute();

  expect((await seated.cancelRegistration()).body.code).toBe('course_started');
});

test("another user's registration cannot be cancelled", async ({ backend }) => {
  const { seated } = await insertFullCourse(backend);
  const { token } = await insertAccount(backend.context);

  const response = await backend.sendRequest(`DELETE /registrations/${seated.id}`, { token });

  expect(response.status).toBe(404);
  expect(await seated.fetchRegistration()).toMatchObject({ status: 'registered' });
});

test("another user's registration is not listed", async ({ backend }) => {
  await insertFullCourse(backend);
  const { token } = await insertAccount(backend.context);

  expect((await backend.sendRequest('GET /registrations', { token })).body).toEqual([]);
});

test("a registration is mailed with the start in the region's time zone", async ({ backend }) => {
  const course = await insertCourse(backend.context, { start: '2099-05-09T13:00:00Z' });
  const { email } = await registerParticipant(backend, course);

  const mail = await takeMail(backend, email, 'Registered');

  expect(mail.text).toContain('Sat, May 9, 2099 · 9:00 AM');
});

test('a promotion is mailed', async ({ backend }) => {
  const { seated, firstWaitlisted } = await insertFullCourse(backend);

  await seated.cancelRegistration();

  const mail = await takeMail(backend, firstWaitlisted.email, 'A seat opened up');
  expect(mail.text).toContain(firstWaitlisted.reply.participantName);
});

test('a capacity rise promotes as many as now fit', async ({ backend }) => {
  const { course, secondWaitlisted } = await insertFullCourse(backend);
  await backend.db.updateTable('courses').set({ capacity: 2 }).execute();

  expect(await promoteWaitlisted(backend.context, course.id)).toBe(1);
  expect(await secondWaitlisted.fetchRegistration()).toMatchObject({
    waitlistPosition: 1,
    course: { seatsTaken: 2 },
  });
});

test('cancelling a course mails its waitlist too', async ({ backend }) => {
  const { course, secondWaitlisted } = await insertFullCourse(backend);

  expect(await cancelCourse(backend.context, course.id)).toBe(3);
  expect((await takeMail(backend, secondWaitlisted.email, 'Canceled')).text).toContain(
    course.title,
  );
});

test('cancelling a course again mails nobody', async ({ backend }) => {
  const { course } = await insertFullCourse(backend);
  await cancelCourse(backend.context, course.id);

  expect(await cancelCourse(backend.context, course.id)).toBe(0);
});

test('deleting an account gives its seat to the waitlist', async ({ backend }) => {
  const account = await signUpWithProfile(backend);
  const { firstWaitlisted } = await insertFullCourse(backend, account);

  await backend.sendRequest('DELETE /me', {
    token: account.token,
    body: { password: account.password },
  });

  expect(await firstWaitlisted.fetchRegistration()).toMatchObject({
    status: 'registered',
    course: { seatsTaken: 1 },
  });
});
