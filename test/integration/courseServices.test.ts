import { expect } from 'vitest';
import { buildRegistrationRequest, insertCourse } from '../factories/courses';
import { test } from '../support/signedInAppTest';

/** Returns a request that the server has carried out without the phone learning of it. */
async function registerWithLostReply(backend, { courses }) {
  const { id, ...request } = buildRegistrationRequest(await insertCourse(backend.context));
  backend.faultProxy.setFault({ kind: 'dropReply', requestPattern: 'POST', repeatCount: 1 });
  await expect(courses.registerParticipant(request)).rejects.toThrow();
  return request;
}

test('a retry after a lost reply takes one seat', async ({ backend, services }) => {
  const request = await registerWithLostReply(backend, services);

  expect(await services.courses.registerParticipant(request)).toMatchObject({
    status: 'registered',
    course: { seatsTaken: 1 },
  });
});

test('registering after a cancellation is not a replay', async ({ backend, services }) => {
  const request = await registerWithLostReply(backend, services);
  const { id } = await backend.db.selectFrom('courseRegistrations').select('id').executeTakeFirst();
  await services.courses.cancelRegistration(id);

  expect((await services.courses.registerParticipant(request)).status).toBe('registered');
});

test('a new registration survives a restart with no download', async ({
  backend,
  services,
  restartApp,
}) => {
  const request = buildRegistrationRequest(await insertCourse(backend.context));
  backend.faultProxy.setFault({ kind: 'fail', requestPattern: 'GET' });

  const registration = await services.courses.registerParticipant(request);

  expect((await restartApp()).courses.registrations.getData()).toEqual([registration]);
});
