import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startMemoryServer } from '../../../dev/memoryServer/startMemoryServer';
import { lawRoutes } from '../../../domain/laws/routes';
import { licenseRoutes } from '../../../domain/licenses/routes';
import { buildUser } from '../../../test/factories/accounts';
import { createFakeDevice } from '../../../test/support/createFakeDevice';
import { createCoreServices } from '../createCoreServices';

let memoryServer, core, sentHeaders;

async function signInNewUser() {
  const user = buildUser();
  const token = `token-${user.id}`;
  memoryServer.records.users.set(user.id, user);
  memoryServer.records.userIdsByToken.set(token, user.id);
  await core.session.signIn({ token, user });
  return { token, user };
}

beforeEach(async () => {
  memoryServer = await startMemoryServer();
  memoryServer.server.server.on('request', request => (sentHeaders = request.headers));
  core = createCoreServices(createFakeDevice(memoryServer.url));
});

afterEach(async () => {
  vi.useRealTimers();
  await memoryServer.stop();
});

test('an account route carries the bearer token and the app version', async () => {
  const { token } = await signInNewUser();
  await core.api.call(licenseRoutes.listLicenses);

  expect(sentHeaders).toMatchObject({ authorization: `Bearer ${token}`, 'x-app-version': '1.0.0' });
});

test('a public route carries no token, even for a signed-in user', async () => {
  await signInNewUser();
  await core.api.call(lawRoutes.listLaws);

  expect(sentHeaders).not.toHaveProperty('authorization');
});

test.each([
  [{ kind: 'fail' }, 'unavailable'],
  [{ kind: 'refuse', status: 408 }, 'unavailable'],
  [{ kind: 'refuse', status: 429 }, 'unavailable'],
  [{ kind: 'refuse', status: 422 }, 'refused'],
  [{ kind: 'dropReply' }, 'unreachable'],
  [{ kind: 'captivePortal' }, 'malformed'],
])('the fault %o is classified as %s', async (fault, expectedFailure) => {
  memoryServer.faultProxy.setFault(fault);

  await expect(core.api.call(lawRoutes.listLaws)).rejects.toMatchObject({
    failure: expectedFailure,
  });
});

test('an unanswered call times out at 15 seconds', async () => {
  memoryServer.faultProxy.setFault({ kind: 'hang' });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const startTime = Date.now();
  const failure = core.api.call(lawRoutes.listLaws).catch(error => error.failure);
  await vi.advanceTimersToNextTimerAsync();

  expect(await failure).toBe('timeout');
  expect(Date.now() - startTime).toBe(15_000);
});

test('a 401 drops the token and keeps the user', async () => {
  const { user } = await signInNewUser();
  memoryServer.records.userIdsByToken.clear();

  await expect(core.api.call(licenseRoutes.listLicenses)).rejects.toMatchObject({
    failure: 'unauthorized',
  });
  expect(core.session.state.getState()).toMatchObject({ user, token: null });
});

test('a reply that arrives after another user has signed in is discarded', async () => {
  await signInNewUser();
  const failure = core.api.call(licenseRoutes.listLicenses).catch(error => error.failure);
  await signInNewUser();

  expect(await failure).toBe('superseded');
});
