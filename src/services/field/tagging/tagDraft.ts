import { z } from 'zod';
import { sexAgeClasses } from '../../../../domain/tags/turkeyTag';
import { buildCorrection, buildDraft, draftSchema } from '../drafts/draft';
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
    ...buildDraft(now.toISOString()),
    licenseId: null,
    sexAge: null,
    weightText: '',
  };
}

export function buildTagCorrection({ body }: TagItem): TagDraft {
  return {
    ...buildCorrection(body, body.takenAt),
    licenseId: body.licenseId,
    sexAge: body.sexAge,
    weightText: String(body.weightLb ?? ''),
  };
}
