import { describe, expect, vi } from 'vitest';
import { listObservations } from '../../../backend/modules/science/observations';
import { test } from './outboxTest';

const requestPattern = 'POST /observations';

async function retryQueue(phone, retryCount: number) {
  await phone.waitUntilIdle();
  for (let index = 0; index < retryCount; index += 1) await phone.field.sender.sendNow();
}

describe('retries', () => {
  test('the fifth failed retry marks the observation failed', async ({ backend, phone }) => {
    backend.faultProxy.setFault({ kind: 'fail', requestPattern });
    const { id } = await phone.submitObservation();
    await retryQueue(phone, 4);
    expect(phone.field.outbox.findItem(id).status).toBe('queued');
    await retryQueue(phone, 1);
    expect(phone.field.outbox.findItem(id).status).toBe('failed');
  });

  test('a failed observation is sent by a manual retry only', async ({
    backend,
    account,
    phone,
  }) => {
    backend.faultProxy.setFault({ kind: 'fail', requestPattern, repeatCount: 6 });
    const { id } = await phone.submitObservation();
    await retryQueue(phone, 8);
    expect(await listObservations(backend.db, account.userId)).toEqual([]);

    await phone.field.sender.retryItem(id);
    await phone.waitUntilIdle();
    expect(await listObservations(backend.db, account.userId)).toMatchObject([{ id }]);
  });

  test('time offline uses none', async ({ phone }) => {
    phone.setOnline(false);
    await phone.submitObservation();
    await retryQueue(phone, 20);
    expect(phone.field.outbox.getItems()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
  });

  test('a timer retries without any other trigger', async ({ backend, phone, onTestFinished }) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    backend.faultProxy.setFault({ kind: 'fail', requestPattern, repeatCount: 1 });
    await phone.submitObservation();
    await phone.waitUntilIdle();
    expect(phone.field.countUnsentItems()).toBe(1);

    await vi.advanceTimersByTimeAsync(6000);
    await phone.waitUntilIdle();
    expect(phone.field.countUnsentItems()).toBe(0);
  });

  test('an observation that failed only by lost replies settles at the next launch', async ({
    backend,
    account,
    phone,
  }) => {
    backend.faultProxy.setFault({ kind: 'dropReply', requestPattern, repeatCount: 6 });
    await phone.submitObservation();
    await retryQueue(phone, 5);
    await phone.restart();
    await expect.poll(() => phone.field.countUnsentItems(), { timeout: 15_000 }).toBe(0);
    expect(await listObservations(backend.db, account.userId)).toHaveLength(1);
  });

  test('a rejected observation blocks no other', async ({ backend, phone }) => {
    backend.faultProxy.setFault({ kind: 'refuse', requestPattern, repeatCount: 1 });
    await phone.submitObservation();
    const { id } = await phone.submitObservation();
    await phone.waitUntilIdle();
    expect(phone.field.outbox.getItems()).toMatchObject([{ status: 'rejected' }]);
    expect(phone.field.observations.getData()).toMatchObject([{ id }]);
  });
});

test('joining a project saves the species for use offline', async ({ phone }) => {
  await phone.field.joinProject('lake-birds');
  phone.setOnline(false);
  await phone.restart();
  await phone.field.taxa.cache.waitUntilLoaded();
  expect(phone.field.taxa.getData()).toHaveLength(3);
});

test('the outbox takes no more than 300 observations', async ({ phone }) => {
  phone.setOnline(false);
  await phone.submitObservation();
  await phone.field.outbox.store.update(([item]) => Array(300).fill(item));
  expect((await phone.submitObservation()).violations).toMatchObject([
    { code: 'observation_outbox_full' },
  ]);
});
