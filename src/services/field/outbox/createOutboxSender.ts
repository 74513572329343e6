import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../../device/Device';
import { ApiError } from '../../api/ApiError';
import type { CoreServices } from '../../createCoreServices';
import type { Outbox } from './createOutbox';
import { initialDeliveryState, type OutboxItem } from './outboxItem';
import { getFailureChanges, getRetryDelayMs } from './retryPolicy';

interface OutboxSenderOptions {
  outbox: Outbox;
  /** Resolves once the server has the item and the phone has cached the reply. */
  deliverItem(item: OutboxItem): Promise<void>;
  /** Receives the items that one run delivered after they had waited. */
  onDelayedDelivery(items: OutboxItem[]): void;
}

/** The session changed, which says nothing about the item. */
function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && ['unauthorized', 'superseded'].includes(error.failure);
}

/** Sends one item at a time, tags first. Each item backs off alone, so none blocks another. */
export function createOutboxSender(
  { connection, session, subscribeToSync }: CoreServices,
  { outbox, deliverItem, onDelayedDelivery }: OutboxSenderOptions,
) {
  const state = createStore<{ sendingId: string | null }>(() => ({ sendingId: null }));
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const runExclusively = pLimit(1);
  const isOnline = () => connection.getState().isOnline;
  let isRunning = false;

  function findNextItem(): OutboxItem | undefined {
    if (!isRunning || !session.state.getState().token) return undefined;
    const dueItems = outbox
      .getItems()
      .filter(item => item.status === 'queued' && !backoffTimers.has(item.body.id));
    return dueItems.find(item => item.kind === 'tag') ?? dueItems[0];
  }

  function scheduleRetry(item: OutboxItem): void {
    const endBackoff = () => {
      backoffTimers.delete(item.body.id);
      void sendDueItems();
    };
    backoffTimers.set(item.body.id, setTimeout(endBackoff, getRetryDelayMs(item, isOnline())));
  }

  function clearBackoffTimers(): void {
    for (const timer of backoffTimers.values()) clearTimeout(timer);
    backoffTimers.clear();
  }

  async function recordFailure(item: OutboxItem, error: unknown, wasOnline: boolean) {
    const changes = getFailureChanges(item, error, wasOnline);
    // If the disk is full, the item stays queued and the next attempt records its own result.
    if (changes) await outbox.updateItem(item.body.id, changes).catch(() => {});
    const storedItem = outbox.findItem(item.body.id);
    if (isRunning && storedItem?.status === 'queued') scheduleRetry(storedItem);
  }

  /** Resolves to whether the item was delivered. Never rejects. */
  async function attemptDelivery(item: OutboxItem): Promise<boolean> {
    const wasOnlineAtStart = isOnline();
    state.setState({ sendingId: item.body.id });
    try {
      await deliverItem(item);
      await outbox.removeItem(item.body.id);
      return true;
    } catch (error) {
      if (!isSessionError(error)) await recordFailure(item, error, wasOnlineAtStart && isOnline());
      return false;
    } finally {
      state.setState({ sendingId: null });
    }
  }

  /** `newItemId` has just been submitted, so its delivery in this run is not a delayed one. */
  function sendDueItems(newItemId?: string): Promise<void> {
    return runExclusively(async () => {
      const delayedItems: OutboxItem[] = [];
      for (let item = findNextItem(); item; item = findNextItem()) {
        const isDelivered = await attemptDelivery(item);
        if (isDelivered && item.body.id !== newItemId) delayedItems.push(item);
      }
      if (delayedItems.length > 0) onDelayedDelivery(delayedItems);
    });
  }

  /** Attempts every queued item without waiting for its backoff. Never rejects. */
  function sendNow(): Promise<void> {
    clearBackoffTimers();
    return sendDueItems();
  }

  return {
    state,
    sendDueItems,
    sendNow,

    /** Gives a failed item its retries again, and starts sending. */
    async retryItem(id: string): Promise<void> {
      await outbox.updateItem(id, initialDeliveryState);
      void sendDueItems();
    },

    start(): Unsubscribe {
      isRunning = true;
      const unsubscribe = subscribeToSync(sendNow);
      return () => {
        isRunning = false;
        unsubscribe();
        clearBackoffTimers();
      };
    },
  };
}
