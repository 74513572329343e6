import type { ConfirmedTag, TagSubmission } from '../../../../domain/tags/turkeyTag';
import type { OutboxItem, TagItem } from '../outbox/outboxItem';

/** A tag in any state. A `submitted` tag is a queued one whose request is in flight. */
export interface Harvest extends TagSubmission {
  status: 'queued' | 'submitted' | 'confirmed' | 'rejected';
  confirmation: string | null;
  /** Why the tag was rejected, or why its latest attempt failed. */
  reason?: string | null;
}

function convertToHarvest({ body, status, reason }: TagItem, sendingId: string | null): Harvest {
  const waitingStatus = body.id === sendingId ? 'submitted' : 'queued';
  return {
    ...body,
    status: status === 'rejected' ? status : waitingStatus,
    confirmation: null,
    reason,
  };
}

/** Unsent tags, then confirmed ones, each latest first. */
export function listHarvests(
  confirmedTags: ConfirmedTag[],
  items: OutboxItem[],
  sendingId: string | null = null,
): Harvest[] {
  const compareByTime = (a: Harvest, b: Harvest) => Date.parse(b.takenAt) - Date.parse(a.takenAt);
  const unsentIds = new Set(items.map(item => item.body.id));
  const unsentTags = items.filter(item => item.kind === 'tag');
  return [
    ...unsentTags.map(item => convertToHarvest(item, sendingId)).sort(compareByTime),
    ...confirmedTags.filter(({ id }) => !unsentIds.has(id)).sort(compareByTime),
  ];
}
