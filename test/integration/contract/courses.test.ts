import { expect } from 'vitest';
import { MAX_PARTICIPANTS_PER_ACCOUNT } from '../../../domain/courses/registration';
import { buildCourse, buildRegistrationRequest, insertCourse } from '../../factories/courses';
import { describeContract } from '../../support/describeContract';

const PAST = '2020-05-09T13:00:00.000Z';

async function seedCourse({ context, records }, overrides = {}) {
  if (context) return insertCourse(context, overrides);
  const course = buildCourse(overrides);
  records.courses.set(course.id, { ...course });
  return course;
}

function sendRegistration({ sendRequest }, { token }, course, overrides = {}) {
  const body = buildRegistrationRequest(course, overrides);
  return sendRequest('POST /registrations', { token, body });
}

describeContract('courses', test => {
  test('a guest gets the open courses, soonest first', async ({ server }) => {
    const later = await seedCourse(server, { start: '2099-06-01T13:00:00.000Z' });
    const sooner = await seedCourse(server, { start: '2099-05-01T13:00:00.000Z' });
    await seedCourse(server, { start: PAST });
    await seedCourse(server, { cancelledAt: PAST });

    expect((await server.sendRequest('GET /courses')).body).toEqual([sooner, later]);
  });

  test('the last seat is given', async ({ server, account }) => {
    const course = await seedCourse(server, { capacity: 20, seatsTaken: 19 });

    expect((await sendRegistration(server, account, course)).body).toMatchObject({
      userId: account.userId,
      eventId: course.id,
      status: 'registered',
      waitlistPosition: null,
      course: { seatsTaken: 20 },
    });
  });

  test('a full course waitlists', async ({ server, account }) => {
    const course = await seedCourse(server, { capacity: 20, seatsTaken: 20 });

    expect((await sendRegistration(server, account, course)).body).toMatchObject({
      status: 'waitlisted',
      waitlistPosition: 1,
      course: { seatsTaken: 20 },
    });
  });

  test.for([
    ['course_started', { start: PAST }, {}],
    ['course_cancelled', { cancelledAt: PAST }, {}],
    ['course_full', { seatsTaken: 20 }, { requiresSeat: true }],
    ['course_unknown', {}, { eventId: 'unknown' }],
    ['account_birth_date_in_future', {}, { participantDob: '2999-01-01' }],
  ])(
    'refuses with %s',
    async ([expectedCode, courseFields, requestFields], { server, account }) => {
      const course = await seedCourse(server, courseFields);

      const response = await sendRegistration(server, account, course, requestFields);

      expect(response.body.code).toBe(expectedCode);
    },
  );

  test('a second parent cannot book the same child', async ({ server, account, signUp }) => {
    const course = await seedCourse(server);
    await sendRegistration(server, account, course, { participantName: 'Zoë O’Test' });

    const response = await sendRegistration(server, await signUp(), course, {
      participantName: " zoe  o'test",
    });

    expect(response.body.code).toBe('course_participant_duplicate');
  });

  test('twins can both be booked', async ({ server, account }) => {
    const course = await seedCourse(server);
    await sendRegistration(server, account, course, { participantName: 'Ada Test' });

    const response = await sendRegistration(server, account, course, {
      participantName: 'Ava Test',
    });

    expect(response.body.status).toBe('registered');
  });

  test('a retry for the last seat returns that seat', async ({ server, account }) => {
    const course = await seedCourse(server, { capacity: 1 });
    const request = buildRegistrationRequest(course);
    const first = await sendRegistration(server, account, course, {
      ...request,
      requiresSeat: true,
    });

    expect((await sendRegistration(server, account, course, request)).body).toEqual(first.body);
  });

  test("another user's id gets 409", async ({ server, account, signUp }) => {
    const course = await seedCourse(server);
    const request = buildRegistrationRequest(course);
    await sendRegistration(server, account, course, request);

    expect((await sendRegistration(server, await signUp(), course, request)).status).toBe(409);
  });

  test('one account cannot pass the participant limit', async ({ server, account }) => {
    const course = await seedCourse(server, { capacity: 100 });
    for (let index = 0; index < MAX_PARTICIPANTS_PER_ACCOUNT; index += 1) {
      await sendRegistration(server, account, course);
    }

    const response = await sendRegistration(server, account, course);

    expect(response.body.code).toBe('course_participant_limit');
  });
});
