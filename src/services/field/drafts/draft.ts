import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Timestamp } from '../../../../domain/dates/timestamp';
import { positionSchema, type Position } from '../../../../domain/geo/position';

/** Long enough to survive a restart during one outing, but not until the next day's. */
const UNEDITED_DRAFT_LIFETIME_MS = 4 * 3_600_000;

const draftPositionSchema = positionSchema.extend({
  /** Null for a dropped pin. */
  accuracyMeters: z.number().nullable(),
});

export type DraftPosition = z.infer<typeof draftPositionSchema>;

/** What the tagging and observation drafts share. */
export const draftSchema = z.object({
  /** The id that the record will have. */
  id: z.string(),
  /** The rejected outbox item that this draft corrects. */
  correctedId: z.string().nullable(),
  /** False while the draft holds only the time and position that the form filled in. */
  isEdited: z.boolean(),
  occurredAt: z.string(),
  position: draftPositionSchema.nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

export function buildDraft(occurredAt: Timestamp): Draft {
  return { id: createUuid(), correctedId: null, isEdited: false, occurredAt, position: null };
}

/** Whether the draft is a new record that holds the user's input. */
export function isResumableDraft({ isEdited, correctedId }: Draft): boolean {
  return isEdited && correctedId === null;
}

/** Only a draft without user input expires. */
export function isDraftExpired({ isEdited, correctedId, occurredAt }: Draft, now: Date): boolean {
  if (isEdited || correctedId !== null) return false;
  return now.getTime() - Date.parse(occurredAt) > UNEDITED_DRAFT_LIFETIME_MS;
}

/** A correction has a new id, because the rejected id is bound to the rejected body. */
export function buildCorrection(
  { id, lat, lng }: Position & { id: string },
  occurredAt: Timestamp,
): Draft {
  return {
    ...buildDraft(occurredAt),
    correctedId: id,
    position: { lat, lng, accuracyMeters: null },
  };
}
