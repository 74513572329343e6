import { expect, vi } from 'vitest';
import { insertAccount } from '../../factories/accounts';
import { buildLicense, insertLicense } from '../../factories/store';
import { test } from './phoneTest';

test('a guest’s cart survives a restart and sign-in', async ({ restartApp, account }) => {
  await (await restartApp()).store.cart.addProducts(['fishing']);
  const { session, store } = await restartApp();
  await session.signIn(account);
  expect(store.cart.getActiveStore().getValue()).toEqual(['fishing']);
});

test('a cart never passes to the next guest or user', async ({ backend, restartApp, account }) => {
  const { session, store } = await restartApp();
  await store.cart.addProducts(['fishing']);
  await session.signIn(account);
  await session.signOut();
  expect(store.cart.getActiveStore().getValue()).toEqual([]);
  await session.signIn(await insertAccount(backend.context));
  expect(store.cart.getActiveStore().getValue()).toEqual([]);
});

test('a wallet reply that arrives after another user signs in is discarded', async ({
  backend,
  account,
  device,
  services: { session, store },
}) => {
  await store.licenses.refresh();
  const { number } = await insertLicense(backend.context, account);
  const nextAccount = await insertAccount(backend.context);
  const recordState = vi.fn();
  store.licenses.cache.state.subscribe(recordState);
  device.http.interceptors.response.use(async response => {
    if (response.data[0]?.number === number) await session.signIn(nextAccount);
    return response;
  });

  await store.licenses.refresh();
  expect(session.state.getState().user.id).toBe(nextAccount.userId);
  expect(JSON.stringify(recordState.mock.calls)).not.toContain(number);
});

test('a wallet of 600 licenses opens after a restart', async ({
  backend,
  services,
  restartApp,
}) => {
  backend.faultProxy.setFault({ kind: 'fail' });
  await services.store.licenses.updateData(() => Array(600).fill(buildLicense()));
  expect((await restartApp()).store.licenses.getData()).toHaveLength(600);
});
