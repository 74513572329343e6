import type {
  ObservationSubmission,
  SentObservation,
} from '../../../../domain/science/observation';
import { getTaxonName } from '../../../../domain/science/taxon';
import type { ObservationItem, OutboxItem } from '../outbox/outboxItem';

/** `fileName` is present while the photo is still on the phone. */
export interface PhotoReference {
  id: string;
  fileName?: string;
}

/** An observation in any state. */
export interface ObservationRecord extends ObservationSubmission {
  taxonName: string;
  scientificName: string;
  photos: PhotoReference[];
  syncState: 'queued' | 'sending' | 'sent' | 'failed' | 'rejected';
  /** Why the observation was rejected, or why its latest attempt failed. */
  reason: string | null;
}

function convertItem(item: ObservationItem, sendingId: string | null): ObservationRecord {
  const { body, taxon, photos, status, reason } = item;
  return {
    ...body,
    taxonName: getTaxonName(taxon),
    scientificName: taxon.scientificName,
    photos,
    syncState: status === 'queued' && body.id === sendingId ? 'sending' : status,
    reason,
  };
}

function convertSentObservation(observation: SentObservation): ObservationRecord {
  return { ...observation, photos: observation.photoIds.map(id => ({ id })), reason: null };
}

function compareByTime(a: ObservationRecord, b: ObservationRecord): number {
  return Date.parse(b.observedAt) - Date.parse(a.observedAt);
}

/** Unsent observations, then sent ones, each latest first. */
export function listObservationRecords(
  sentObservations: SentObservation[],
  items: OutboxItem[],
  sendingId: string | null = null,
): ObservationRecord[] {
  const unsentIds = new Set(items.map(item => item.body.id));
  const unsentRecords = items
    .filter(item => item.kind === 'observation')
    .map(item => convertItem(item, sendingId));
  const sentRecords = sentObservations
    .filter(({ id }) => !unsentIds.has(id))
    .map(convertSentObservation);
  return [...unsentRecords.sort(compareByTime), ...sentRecords.sort(compareByTime)];
}
