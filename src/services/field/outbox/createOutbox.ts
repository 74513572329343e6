import { z } from 'zod';
import type { Persistence } from '../../../stores/persistence/createPersistence';
import { outboxItemSchema, type DeliveryState, type OutboxItem } from './outboxItem';

export type Outbox = ReturnType<typeof createOutbox>;

/** The active user's unsent tags and observations. A change shows only once it is on disk. */
export function createOutbox(persistence: Persistence) {
  const store = persistence.createStore<OutboxItem[]>({
    name: 'outbox',
    scope: 'user',
    durability: 'required',
    schema: z.array(outboxItemSchema),
    initialValue: [],
  });

  return {
    store,
    getItems: store.getValue,
    findItem: (id: string) => store.getValue().find(item => item.body.id === id),

    /** Ignores an id that is already queued. `replacedId` is removed in the same write. */
    addItem: (newItem: OutboxItem, replacedId: string | null) =>
      store.update(items =>
        items.some(item => item.body.id === newItem.body.id)
          ? items
          : [...items.filter(item => item.body.id !== replacedId), newItem],
      ),

    updateItem: (id: string, changes: Partial<DeliveryState & { uploadedPhotoIds: string[] }>) =>
      store.update(items =>
        items.map(item => (item.body.id === id ? { ...item, ...changes } : item)),
      ),

    removeItem: (id: string) => store.update(items => items.filter(item => item.body.id !== id)),
  };
}
