import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { sexAgeClasses } from '../../../../domain/tags/turkeyTag';
import { draftSchema } from '../drafts/draft';
import type { TagItem } from '../outbox/outboxItem';

export const tagDraftSchema = draftSchema.extend({
  /** Null until the user chooses, which leaves the default permit selected. */
  licenseId: z.string().nullable(),
  sexAge: z.enum(sexAgeClasses).nullable(),
  weightText: z.string(),
});

export type TagDraft = z.infer<typeof tagDraftSchema>;

export function buildTagDraft(now: Date): TagDraft {
  return {
    id: createUuid(),
    correctedId: null,
    isEdited: false,
    occurredAt: now.toISOString(),
    position: null,
    licenseId: null,
    sexAge: null,
    weightText: '',
  };
}

/** A correction has a new id, because the rejected id is bound to the rejected body. */
export function buildTagCorrection({ body }: TagItem): TagDraft {
  return {
    id: createUuid(),
    correctedId: body.id,
    isEdited: false,
    occurredAt: body.takenAt,
    position: { lat: body.lat, lng: body.lng, accuracyMeters: null },
    licenseId: body.licenseId,
    sexAge: body.sexAge,
    weightText: String(body.weightLb ?? ''),
  };
}
