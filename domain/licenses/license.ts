import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { productSchema } from '../store/product';

/** Holder and product details are copied at issue, so later edits leave a license unchanged. */
export const licenseSchema = productSchema
  .pick({
    kind: true,
    activity: true,
    validFrom: true,
    validTo: true,
    species: true,
    harvestLimit: true,
  })
  .extend({
    id: z.string(),
    userId: z.string(),
    productId: z.string(),
    productCode: z.string(),
    productName: z.string(),
    number: z.string(),
    holderName: z.string(),
    holderDob: calendarDateSchema,
    /** As of the server's reply. Call `getLicenseStatus` for the status to show. */
    status: z.enum(['active', 'expired', 'revoked']),
    /** The signed text of the QR code. */
    credential: z.string(),
  });

export type License = z.infer<typeof licenseSchema>;

export type LicenseStatus = License['status'] | 'upcoming';

/** `today` is the date in the region's time zone. Validity is inclusive at both ends. */
export function getLicenseStatus(
  license: Pick<License, 'status' | 'validFrom' | 'validTo'>,
  today: CalendarDate,
): LicenseStatus {
  if (license.status === 'revoked') return 'revoked';
  if (today > license.validTo) return 'expired';
  return today < license.validFrom ? 'upcoming' : 'active';
}
