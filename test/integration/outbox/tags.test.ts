import { describe, expect, vi } from 'vitest';
import { createSession } from '../../../backend/modules/accounts/sessions';
import { listTags } from '../../../backend/modules/tags/queries';
import { StorageError } from '../../../src/stores/persistence/StorageError';
import { insertAccount } from '../../factories/accounts';
import { buildTag, HUNT_MORNING } from '../../factories/tags';
import { test } from './outboxTest';

const requestPattern = 'POST /tags';

describe('on a one-bird permit', () => {
  test.override({ harvestLimit: 1 });

  test('a lost reply and a restart give one tag with the same number', async ({
    backend,
    account,
    phone,
    licenseId,
  }) => {
    backend.faultProxy.setFault({ kind: 'dropReply', requestPattern, repeatCount: 1 });
    await phone.submitTag({ licenseId });
    await phone.waitUntilIdle();
    const [storedTag] = await listTags(backend.db, account);
    expect(phone.field.outbox.getItems()).toMatchObject([{ status: 'queued' }]);

    await phone.restart();
    await phone.waitUntilIdle();
    expect(phone.field.outbox.getItems()).toEqual([]);
    expect(phone.field.tags.getData()).toEqual([storedTag]);
    expect(await listTags(backend.db, account)).toEqual([storedTag]);
  });

  test('of two phones that race for the tag, one wins and the other sees why', async ({
    backend,
    account,
    startPhone,
    licenseId,
  }) => {
    const phones = await Promise.all([startPhone(), startPhone()]);
    await Promise.all(phones.map(phone => phone.submitTag({ licenseId })));
    await Promise.all(phones.map(phone => phone.waitUntilIdle()));

    expect(await listTags(backend.db, account)).toHaveLength(1);
    expect(phones.flatMap(phone => phone.field.outbox.getItems())).toMatchObject([
      { status: 'rejected', reason: 'You have reached this permit’s 1-bird limit.' },
    ]);
  });

  test('a queued tag counts toward the limit offline', async ({ phone, licenseId }) => {
    phone.setOnline(false);
    await phone.submitTag({ licenseId });
    const { violations } = await phone.submitTag({ licenseId });
    expect(violations).toMatchObject([{ code: 'tag_limit_reached' }]);
  });

  test('a correction replaces its rejected tag under a new id', async ({
    backend,
    phone,
    licenseId,
  }) => {
    backend.faultProxy.setFault({ kind: 'refuse', requestPattern, repeatCount: 1 });
    const rejectedTag = await phone.submitTag({ licenseId, weightText: '18,5' });
    await phone.waitUntilIdle();

    const correction = await phone.submitTag({ correctedId: rejectedTag.id });
    await phone.waitUntilIdle();
    expect(correction.id).not.toBe(rejectedTag.id);
    expect(phone.field.outbox.getItems()).toEqual([]);
    expect(phone.field.tags.getData()).toMatchObject([{ id: correction.id, weightLb: 18.5 }]);
  });
});

test('submitting twice on a two-bird permit tags one bird', async ({
  backend,
  account,
  phone,
  licenseId,
}) => {
  const { tagging } = phone.field;
  const draft = tagging.openDraft();
  const body = buildTag({ id: draft.id, licenseId });
  await Promise.all([tagging.submitDraft(draft, body), tagging.submitDraft(draft, body)]);
  await phone.waitUntilIdle();
  expect(await listTags(backend.db, account)).toHaveLength(1);
});

test('a draft that a crash left behind after submitting is not offered again', async ({
  phone,
  licenseId,
}) => {
  const draft = phone.field.tagging.openDraft();
  await phone.submitTag({ licenseId });
  await phone.field.tagging.drafts.addDraft(draft);
  await phone.restart();
  expect(phone.field.tagging.openDraft().id).not.toBe(draft.id);
});

test('a full disk fails the submission and keeps the draft', async ({ phone, licenseId }) => {
  phone.device.storage.isFull = true;
  await expect(phone.submitTag({ licenseId })).rejects.toThrow(StorageError);
  expect(phone.field.outbox.getItems()).toEqual([]);
  expect(phone.field.tagging.openDraft()).toMatchObject({ licenseId });
});

describe('after a 401 with a tag queued', () => {
  test.beforeEach(async ({ backend, phone, licenseId }) => {
    await backend.db.deleteFrom('sessions').execute();
    await phone.submitTag({ licenseId });
    await phone.waitUntilIdle();
  });

  test('the tag waits without counting a failure', ({ phone }) => {
    expect(phone.session.state.getState().token).toBeNull();
    expect(phone.field.outbox.getItems()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
  });

  test('signing in sends it once, with its original time', async ({ backend, account, phone }) => {
    backend.setTime('2027-05-07T16:00:00Z');
    await phone.session.signIn({
      ...account,
      token: await createSession(backend.context, account.userId),
    });
    await phone.waitUntilIdle();
    expect(await listTags(backend.db, account)).toMatchObject([{ takenAt: HUNT_MORNING }]);
  });

  test('another user neither sees nor sends it', async ({ backend, account, phone }) => {
    await phone.session.signIn(await insertAccount(backend.context));
    await phone.field.sender.sendNow();
    expect(phone.field.listUnsentItems()).toEqual([]);
    expect(await backend.db.selectFrom('tags').select('id').execute()).toEqual([]);

    await phone.session.signIn(account);
    expect(phone.field.listUnsentItems()).toMatchObject([
      { description: 'Turkey tag · May 4, 2027, 6:00 AM' },
    ]);
  });
});

test('a server that never answers frees the outbox after 15 s', async ({
  backend,
  phone,
  licenseId,
  onTestFinished,
}) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  backend.faultProxy.setFault({ kind: 'hang', requestPattern });
  const tag = await phone.submitTag({ licenseId });
  const observation = await phone.submitObservation();

  await vi.advanceTimersByTimeAsync(14_999);
  expect(phone.field.sender.state.getState().sendingId).toBe(tag.id);
  await vi.advanceTimersByTimeAsync(1);
  await phone.waitUntilIdle();
  expect(phone.field.outbox.getItems()).toMatchObject([{ kind: 'tag', status: 'queued' }]);
  expect(phone.field.observations.getData()).toMatchObject([{ id: observation.id }]);
});

test.for([
  { kind: 'captivePortal' },
  { kind: 'fail' },
  { kind: 'refuse', status: 408 },
  { kind: 'refuse', status: 429 },
])('a tag never gives up on %j', async (fault, { backend, phone, licenseId }) => {
  backend.faultProxy.setFault({ ...fault, requestPattern });
  await phone.submitTag({ licenseId });
  await phone.waitUntilIdle();
  for (let retryCount = 0; retryCount < 9; retryCount += 1) await phone.field.sender.sendNow();
  expect(phone.field.outbox.getItems()).toMatchObject([{ status: 'queued', failureCount: 10 }]);
});

test('a tag goes before an observation that was queued earlier', async ({ phone, licenseId }) => {
  phone.setOnline(false);
  const observation = await phone.submitObservation();
  const tag = await phone.submitTag({ licenseId });
  await phone.waitUntilIdle();

  const sendingIds = [];
  phone.field.sender.state.subscribe(({ sendingId }) => sendingIds.push(sendingId));
  phone.setOnline(true);
  await phone.waitUntilIdle();
  expect(sendingIds).toEqual([tag.id, null, observation.id, null]);
});

test('a tag that had to wait is announced with its number', async ({ phone, licenseId }) => {
  phone.setOnline(false);
  await phone.submitTag({ licenseId });
  await phone.waitUntilIdle();
  phone.setOnline(true);
  await phone.waitUntilIdle();
  const [{ confirmation }] = phone.field.tags.getData();
  expect(phone.device.shownNotifications).toMatchObject([
    { title: 'Turkey tag confirmed', body: `Your confirmation number is ${confirmation}.` },
  ]);
});

test('a tag that is sent at once is not announced', async ({ phone, licenseId }) => {
  await phone.submitTag({ licenseId });
  await phone.waitUntilIdle();
  expect(phone.field.tags.getData()).toHaveLength(1);
  expect(phone.device.shownNotifications).toEqual([]);
});
