import { z } from 'zod';
import type { Persistence } from '../../../stores/persistence/createPersistence';
import type { StoreName } from '../../../stores/persistence/StoreName';
import type { Draft } from './draft';

export type DraftStore<T extends Draft> = ReturnType<typeof createDraftStore<T>>;

/** The active user's unfinished forms of one kind, saved at every change. */
export function createDraftStore<T extends Draft>(
  persistence: Persistence,
  name: StoreName,
  schema: z.ZodType<T>,
) {
  const store = persistence.createStore<T[]>({
    name,
    scope: 'user',
    durability: 'bestEffort',
    schema: z.array(schema),
    initialValue: [],
  });

  return {
    store,
    getDrafts: store.getValue,
    findDraft: (id: string) => store.getValue().find(draft => draft.id === id),
    addDraft: (draft: T) => store.update(drafts => [...drafts, draft]),

    /** Does nothing once the draft has been removed. */
    updateDraft: (id: string, changes: Partial<T>) =>
      store.update(drafts =>
        drafts.map(draft => (draft.id === id ? { ...draft, ...changes } : draft)),
      ),

    removeDraft: (id: string) => store.update(drafts => drafts.filter(draft => draft.id !== id)),

    /** A crash right after submitting leaves a draft whose id already belongs to a record. */
    removeSubmittedDrafts(records: { id: string }[]): void {
      const recordIds = new Set(records.map(({ id }) => id));
      void store.update(drafts => drafts.filter(({ id }) => !recordIds.has(id)));
    },
  };
}
