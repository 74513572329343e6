import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import type { DraftStore } from '../../services/field/drafts/createDraftStore';
import { isDraftExpired, type Draft } from '../../services/field/drafts/draft';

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

/** A form can mount under other screens, as when a purchase there supplies its permit. */
function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
}

/**
 * Opens a draft when the form first has the focus. An unedited draft is discarded on unmount and on
 * expiry, so that its time and position do not carry over to a later record. Memoize `openDraft`.
 */
export function useDraft<T extends Draft>(
  { drafts, discardDraft }: DraftService<T>,
  openDraft: () => T,
): DraftEditor<T> | null {
  const savedDrafts = usePersistedValue(drafts.store);
  const hasBeenFocused = useHasBeenFocused();
  const now = useCurrentTime();
  const [opened, setOpened] = useState<{ draft: T; isResumed: boolean } | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!hasBeenFocused) return;
    const earlierDrafts = drafts.getDrafts();
    const openedDraft = openDraft();
    setOpened({ draft: openedDraft, isResumed: earlierDrafts.includes(openedDraft) });
    return () => {
      if (drafts.findDraft(openedDraft.id)?.isEdited === false) void discardDraft(openedDraft.id);
    };
  }, [drafts, discardDraft, openDraft, hasBeenFocused, restartCount]);

  // A submitted draft leaves the store, and its last version stays on screen during the transition.
  const draft = savedDrafts.find(({ id }) => id === opened?.draft.id) ?? opened?.draft;

  async function restartDraft(id: string): Promise<void> {
    await discardDraft(id);
    setRestartCount(count => count + 1);
  }

  const expiredDraftId = draft && isDraftExpired(draft, now) ? draft.id : null;
  const restartExpiredDraft = useEffectEvent(restartDraft);
  useEffect(() => {
    if (expiredDraftId) void restartExpiredDraft(expiredDraftId);
  }, [expiredDraftId]);

  if (!opened || !draft || expiredDraftId) return null;
  if (draft !== opened.draft) setOpened({ ...opened, draft });
  return {
    draft,
    isResumed: opened.isResumed,
    editDraft: changes => void drafts.updateDraft(draft.id, { ...changes, isEdited: true }),
    prefillDraft: changes => void drafts.updateDraft(draft.id, changes),
    restartDraft: () => restartDraft(draft.id),
  };
}
