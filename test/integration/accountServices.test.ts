import { describe, expect } from 'vitest';
import { searchTowns } from '../../src/services/places/searchTowns';
import { buildProfile, insertAccount } from '../factories/accounts';
import { buildPlace } from '../factories/places';
import { insertLicense } from '../factories/store';
import { test } from '../support/signedInAppTest';

function dumpStorage({ storage, files, secrets }): string {
  return JSON.stringify([...storage.values, ...files.values, ...secrets.values]);
}

async function downloadLicense(backend, account, services) {
  const license = await insertLicense(backend.context, account);
  await services.store.licenses.refresh();
  return license;
}

describe('session', () => {
  test('survives a restart', async ({ services, restartApp }) => {
    const expectedState = services.session.state.getState();

    expect((await restartApp()).session.state.getState()).toEqual(expectedState);
  });

  test('keeps the token in the keychain only', ({ services, device }) => {
    const { token } = services.session.state.getState();
    expect(dumpStorage(device)).toContain(token);

    device.secrets.values.clear();

    expect(dumpStorage(device)).not.toContain(token);
  });

  test('a 401 drops the token and keeps the wallet', async ({
    backend,
    account,
    services,
    restartApp,
  }) => {
    await downloadLicense(backend, account, services);
    await backend.db.deleteFrom('sessions').execute();

    const { session, store } = await restartApp();

    expect(session.state.getState()).toEqual({ user: account.user, token: null });
    expect(store.licenses.getData()).toHaveLength(1);
  });

  test("the next user does not get the previous user's wallet", async ({
    backend,
    account,
    services,
  }) => {
    await downloadLicense(backend, account, services);
    backend.faultProxy.setFault({ kind: 'fail' });

    await services.session.signIn(await insertAccount(backend.context));
    await services.store.licenses.cache.waitUntilLoaded();

    expect(services.store.licenses.getData()).toBeUndefined();
  });

  test('a sync picks up a profile edited on another phone', async ({
    backend,
    account,
    services,
  }) => {
    await backend.sendRequest('PUT /me', {
      token: account.token,
      body: buildProfile({ city: 'Bangor' }),
    });

    await services.triggerSync();

    expect(services.session.state.getState().user.city).toBe('Bangor');
  });
});

describe('sign-out', () => {
  test('revokes the token', async ({ backend, services }) => {
    const { token } = services.session.state.getState();

    await services.account.signOut();

    await expect.poll(() => backend.server.findAccount(token), { timeout: 30_000 }).toBeUndefined();
  });

  test('does not wait for the server', async ({ backend, services, device }) => {
    backend.faultProxy.setFault({ kind: 'hang' });

    await services.account.signOut();

    expect(services.session.state.getState()).toEqual({ user: null, token: null });
    expect(device.secrets.values.size).toBe(0);
  });
});

describe('deletion', () => {
  test('leaves nothing of the user on the phone', async ({
    backend,
    account,
    services,
    device,
  }) => {
    const license = await downloadLicense(backend, account, services);
    const water = buildPlace();
    await services.savedWaters.saveWater(water);
    await services.places.origin.chooseTown(searchTowns('Skowhegan', 1)[0]);
    const personalValues = [account.userId, account.email, license.number, water.id, 'Skowhegan'];
    const findStoredValues = () =>
      personalValues.filter(value => dumpStorage(device).includes(value));
    expect(findStoredValues()).toEqual(personalValues);

    await services.account.deleteAccount(account.password);

    expect(findStoredValues()).toEqual([]);
  });

  test('cancels scheduled notifications', async ({ account, services, device }) => {
    await device.notifications.schedule({ id: 'reminder', title: 'Renew', body: '' }, new Date());

    await services.account.deleteAccount(account.password);

    expect(await device.notifications.getScheduledIds()).toEqual([]);
  });

  test.for(['refuse', 'fail', 'captivePortal'])(
    'erases nothing after the fault %s',
    async (kind, { backend, account, services }) => {
      await downloadLicense(backend, account, services);
      backend.faultProxy.setFault({ kind });

      await expect(services.account.deleteAccount(account.password)).rejects.toThrow();
      backend.faultProxy.setFault(null);
      await services.triggerSync();

      expect(services.store.licenses.getData()).toHaveLength(1);
    },
  );

  test('erases the phone when the reply is lost', async ({
    backend,
    account,
    services,
    device,
  }) => {
    backend.faultProxy.setFault({ kind: 'dropReply', requestPattern: 'DELETE /me' });

    await services.account.deleteAccount(account.password);

    expect(dumpStorage(device)).not.toContain(account.userId);
  });

  test('erases the phone at the next launch when every reply is lost', async ({
    backend,
    account,
    services,
    device,
    restartApp,
  }) => {
    backend.faultProxy.setFault({ kind: 'dropReply' });
    await expect(services.account.deleteAccount(account.password)).rejects.toThrow();
    backend.faultProxy.setFault(null);

    await restartApp();

    expect(dumpStorage(device)).not.toContain(account.userId);
  });
});
