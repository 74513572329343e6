import { z } from 'zod';
import { observationSubmissionSchema } from '../../../../domain/science/observation';
import { taxonSchema } from '../../../../domain/science/taxon';
import { tagSubmissionSchema } from '../../../../domain/tags/turkeyTag';

/** `id` names the photo on the server, and `fileName` names it to `device.photos`. */
export const localPhotoSchema = z.object({ id: z.string(), fileName: z.string() });

export type LocalPhoto = z.infer<typeof localPhotoSchema>;

const deliveryStateSchema = z.object({
  /** `rejected` needs a correction. `failed` has used its retries, and waits for a manual one. */
  status: z.enum(['queued', 'rejected', 'failed']),
  /** Attempts that failed while the phone was online. */
  failureCount: z.int(),
  /** A sentence fit to show, about the latest counted failure or the rejection. */
  reason: z.string().nullable(),
});

export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export const initialDeliveryState: DeliveryState = {
  status: 'queued',
  failureCount: 0,
  reason: null,
};

/** `body` never changes, so that every attempt is a replay of the first. */
export const outboxItemSchema = z.discriminatedUnion('kind', [
  deliveryStateSchema.extend({ kind: z.literal('tag'), body: tagSubmissionSchema }),
  deliveryStateSchema.extend({
    kind: z.literal('observation'),
    body: observationSubmissionSchema,
    taxon: taxonSchema,
    photos: z.array(localPhotoSchema),
    uploadedPhotoIds: z.array(z.string()),
  }),
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type TagItem = Extract<OutboxItem, { kind: 'tag' }>;
export type ObservationItem = Extract<OutboxItem, { kind: 'observation' }>;

export function getItemPhotos(item: OutboxItem): LocalPhoto[] {
  return item.kind === 'observation' ? item.photos : [];
}
