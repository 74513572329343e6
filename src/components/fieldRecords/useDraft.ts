import { useEffect, useState } from 'react';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import type { DraftStore } from '../../services/field/drafts/createDraftStore';
import type { Draft } from '../../services/field/drafts/draft';

interface DraftService<T extends Draft> {
  drafts: DraftStore<T>;
  discardDraft(id: string): Promise<void>;
}

export interface DraftEditor<T extends Draft> {
  draft: T;
  /** The draft was saved before this screen opened. */
  isResumed: boolean;
  editDraft(changes: Partial<T>): void;
  /** Saves what the form fills in by itself, which does not count as an edit. */
  prefillDraft(changes: Partial<T>): void;
  restartDraft(): Promise<void>;
}

/**
 * Opens a draft for the life of a form. Leaving discards a draft that was never edited, so that a
 * glance at the form does not fix the next record's time and position. Memoize `openDraft`.
 */
export function useDraft<T extends Draft>(
  { drafts, discardDraft }: DraftService<T>,
  openDraft: () => T,
): DraftEditor<T> | null {
  const savedDrafts = usePersistedValue(drafts.store);
  const [opened, setOpened] = useState<{ draft: T; isResumed: boolean } | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const earlierDrafts = drafts.getDrafts();
    const draft = openDraft();
    setOpened({ draft, isResumed: earlierDrafts.includes(draft) });
    return () => {
      if (drafts.findDraft(draft.id)?.isEdited === false) void discardDraft(draft.id);
    };
  }, [drafts, discardDraft, openDraft, restartCount]);

  if (!opened) return null;
  // A submitted draft leaves the store, and its last version stays on screen during the transition.
  const draft = savedDrafts.find(({ id }) => id === opened.draft.id) ?? opened.draft;
  if (draft !== opened.draft) setOpened({ ...opened, draft });

  return {
    draft,
    isResumed: opened.isResumed,
    editDraft: changes => void drafts.updateDraft(draft.id, { ...changes, isEdited: true }),
    prefillDraft: changes => void drafts.updateDraft(draft.id, changes),
    async restartDraft() {
      await discardDraft(draft.id);
      setRestartCount(count => count + 1);
    },
  };
}
