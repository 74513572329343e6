import { z } from 'zod';
import { timestampSchema } from '../dates/timestamp';
import { positionSchema } from '../geo/position';

export const sexAgeClasses = ['adult_male', 'juvenile_male', 'female'] as const;

export type SexAge = (typeof sexAgeClasses)[number];

export const weightRangeLb = { min: 1, max: 50 };

export const tagSubmissionSchema = positionSchema.extend({
  id: z.uuid(),
  licenseId: z.uuid('tag_permit_required'),
  takenAt: timestampSchema,
  sexAge: z.enum(sexAgeClasses, 'tag_bird_required'),
  weightLb: z
    .number('tag_weight_invalid')
    .min(weightRangeLb.min)
    .max(weightRangeLb.max)
    .nullable()
    .default(null),
});

export type TagSubmission = z.infer<typeof tagSubmissionSchema>;

/** The server stores only confirmed tags. Queued and rejected tags stay in the phone's outbox. */
export const confirmedTagSchema = tagSubmissionSchema.extend({
  userId: z.string(),
  status: z.literal('confirmed'),
  confirmation: z.string(),
});

export type ConfirmedTag = z.infer<typeof confirmedTagSchema>;
