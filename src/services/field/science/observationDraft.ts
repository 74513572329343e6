import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { taxonSchema } from '../../../../domain/science/taxon';
import { draftSchema } from '../drafts/draft';
import { localPhotoSchema, type ObservationItem } from '../outbox/outboxItem';

export const observationDraftSchema = draftSchema.extend({
  projectId: z.string(),
  taxon: taxonSchema.nullable(),
  countText: z.string(),
  notes: z.string(),
  photos: z.array(localPhotoSchema),
});

export type ObservationDraft = z.infer<typeof observationDraftSchema>;

export function buildObservationDraft(projectId: string, now: Date): ObservationDraft {
  return {
    id: createUuid(),
    correctedId: null,
    isEdited: false,
    occurredAt: now.toISOString(),
    position: null,
    projectId,
    taxon: null,
    countText: '1',
    notes: '',
    photos: [],
  };
}

/** The correction has a new id, and shares the rejected item's photo files. */
export function buildObservationCorrection(item: ObservationItem): ObservationDraft {
  const { body, taxon, photos } = item;
  return {
    id: createUuid(),
    correctedId: body.id,
    isEdited: false,
    occurredAt: body.observedAt,
    position: { lat: body.lat, lng: body.lng, accuracyMeters: null },
    projectId: body.projectId,
    taxon,
    countText: String(body.count),
    notes: body.notes,
    photos,
  };
}
