import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createFakeStorage } from '../../../test/support/createFakeDevice';
import { createPersistence } from './createPersistence';
import { StorageError } from './StorageError';

const STORAGE_KEY = 'user.first.outbox';

async function openStore({ storage = createFakeStorage(), durability = 'required' } = {}) {
  const persistence = createPersistence({ storage, files: storage });
  const store = persistence.createStore({
    name: 'outbox',
    scope: 'user',
    durability,
    schema: z.array(z.string()),
    initialValue: [],
  });
  await persistence.loadUserStores('first');
  const appendItem = (item: string) => store.update(items => [...items, item]);
  return { storage, persistence, store, appendItem };
}

test('concurrent updates all survive a restart, in call order', async () => {
  const { storage, appendItem } = await openStore();
  await Promise.all(['a', 'b', 'c'].map(appendItem));

  expect((await openStore({ storage })).store.getValue()).toEqual(['a', 'b', 'c']);
});

test('a required update that cannot be written rejects and does not show', async () => {
  const { storage, store, appendItem } = await openStore();
  await appendItem('a');
  storage.isFull = true;

  await expect(appendItem('b')).rejects.toThrow(StorageError);
  expect(store.getValue()).toEqual(['a']);
});

test('a best-effort update that cannot be written still shows', async () => {
  const { storage, store, appendItem } = await openStore({ durability: 'bestEffort' });
  storage.isFull = true;
  await appendItem('a');

  expect(store.getValue()).toEqual(['a']);
});

test('a value that failed to load is not overwritten by the next update', async () => {
  const { storage, appendItem } = await openStore();
  await appendItem('a');
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  const reopened = await openStore({ storage });
  await reopened.appendItem('b');

  expect(reopened.store.getValue()).toEqual(['a', 'b']);
});

test('a damaged value is kept under another key', async () => {
  const storage = createFakeStorage();
  storage.values.set(STORAGE_KEY, '{"version":1,"val');
  await (await openStore({ storage })).appendItem('a');

  expect(storage.values.get(`${STORAGE_KEY}.damaged`)).toBe('{"version":1,"val');
});

test('an update in flight during a user switch stays with its user', async () => {
  const { persistence, store, appendItem } = await openStore();
  await Promise.all([appendItem('a'), persistence.loadUserStores('second')]);
  expect(store.getValue()).toEqual([]);

  await persistence.loadUserStores('first');
  expect(store.getValue()).toEqual(['a']);
});

test("erasing a user leaves other users' values", async () => {
  const { storage, persistence, appendItem } = await openStore();
  await appendItem('a');
  await persistence.loadUserStores('second');
  await appendItem('b');
  await persistence.eraseUserStores('second');

  expect([...storage.values.keys()]).toEqual([STORAGE_KEY]);
});
