import { z } from 'zod';
import { taxonSchema } from '../../../../domain/science/taxon';
import { buildCorrection, buildDraft, draftSchema } from '../drafts/draft';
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
    ...buildDraft(now.toISOString()),
    projectId,
    taxon: null,
    countText: '1',
    notes: '',
    photos: [],
  };
}

/** The correction shares the rejected item's photo files. */
export function buildObservationCorrection(item: ObservationItem): ObservationDraft {
  const { body, taxon, photos } = item;
  return {
    ...buildCorrection(body, body.observedAt),
    projectId: body.projectId,
    taxon,
    countText: String(body.count),
    notes: body.notes,
    photos,
  };
}
