import { z } from 'zod';
import { timestampSchema } from '../dates/timestamp';
import { positionSchema } from '../geo/position';
import { projectIdSchema } from './project';

export const countRange = { min: 1, max: 9999 };
export const MAX_NOTES_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_EDGE_PIXELS = 1600;

export const observationSubmissionSchema = positionSchema.extend({
  id: z.uuid(),
  projectId: projectIdSchema,
  taxonId: z.int32('observation_species_required'),
  count: z.int('observation_count_invalid').min(countRange.min).max(countRange.max),
  observedAt: timestampSchema,
  notes: z.string().trim().max(MAX_NOTES_LENGTH, 'observation_notes_too_long').default(''),
  /** Photos that the same user has already uploaded, in display order. */
  photoIds: z.array(z.uuid()).max(MAX_PHOTO_COUNT, 'observation_too_many_photos').default([]),
});

export type ObservationSubmission = z.infer<typeof observationSubmissionSchema>;

/** A request's `photoUris` name files on the phone, so the server checks only their count. */
export const observationRequestSchema = observationSubmissionSchema
  .extend({
    photoUris: z.array(z.string()).max(MAX_PHOTO_COUNT, 'observation_too_many_photos').optional(),
  })
  .transform(({ photoUris, ...submission }) => submission);

/** The server stores only sent observations. Queued and failed ones stay in the phone's outbox. */
export const sentObservationSchema = observationSubmissionSchema.extend({
  userId: z.string(),
  taxonName: z.string(),
  scientificName: z.string(),
  /** API paths, which answer only to the owner's token. */
  photoUris: z.array(z.string()),
  syncState: z.literal('sent'),
});

export type SentObservation = z.infer<typeof sentObservationSchema>;
