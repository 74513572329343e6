import { i18n } from '../../../i18n';
import { describeError } from '../../../i18n/describeError';
import { ApiError } from '../../api/ApiError';
import type { DeliveryState, OutboxItem } from './outboxItem';

const MAX_OBSERVATION_RETRY_COUNT = 5;
const BASE_RETRY_DELAY_MS = 2000;
const RETRY_DELAY_FACTOR = 3;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Phones can report offline while requests succeed, so attempts continue at this interval. */
const OFFLINE_RETRY_DELAY_MS = 60_000;

export class MissingPhotoError extends Error {
  constructor(fileName: string) {
    super(`Photo file "${fileName}" does not exist`);
  }
}

export function getRetryDelayMs({ failureCount }: OutboxItem, isOnline: boolean): number {
  if (!isOnline) return OFFLINE_RETRY_DELAY_MS;
  return Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** failureCount);
}

/** How an attempt that threw `error` changes the item. Null for an attempt made offline. */
export function getFailureChanges(
  item: OutboxItem,
  error: unknown,
  wasOnline: boolean,
): Partial<DeliveryState> | null {
  if (error instanceof MissingPhotoError) {
    return { status: 'rejected', reason: i18n.t('outbox.photoMissing') };
  }
  const reason = describeError(error);
  if (error instanceof ApiError && error.failure === 'refused') {
    return { status: 'rejected', reason };
  }
  if (!wasOnline) return null;

  // The first attempt is not a retry.
  const failureCount = item.failureCount + 1;
  const hasFailed = item.kind === 'observation' && failureCount > MAX_OBSERVATION_RETRY_COUNT;
  return { failureCount, reason, status: hasFailed ? 'failed' : 'queued' };
}
