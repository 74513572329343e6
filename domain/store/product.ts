import { z } from 'zod';
import { residencies } from '../accounts/user';
import { calendarDateSchema } from '../dates/calendarDate';
import { vehicleTypes } from '../vehicles/vehicle';

export const productKinds = ['license', 'permit', 'registration'] as const;

/** A `combination` product is listed under both `fish` and `hunt`. */
export const productActivities = ['fish', 'hunt', 'combination', 'trap', 'boat', 'ride'] as const;

const productResidencies = [...residencies, 'any'] as const;

/** The `species` of a permit that covers turkey tags. */
export const TURKEY_SPECIES = 'turkey';

export const productSchema = z.object({
  id: z.string(),
  /** Stable from year to year; `code` and `validFrom` together identify a product. */
  code: z.string(),
  name: z.string(),
  description: z.string(),
  kind: z.enum(productKinds),
  activity: z.enum(productActivities),
  /** Cents. */
  price: z.int(),
  residency: z.enum(productResidencies),
  minAge: z.int(),
  maxAge: z.int().nullable(),
  validFrom: calendarDateSchema,
  validTo: calendarDateSchema,
  /** Permits only: any one of these licenses satisfies the permit. */
  requiredLicenseCodes: z.array(z.string()),
  species: z.string().nullable(),
  harvestLimit: z.int().nullable(),
  /** Registrations only. */
  vehicleType: z.enum(vehicleTypes).nullable(),
  termMonths: z.int().nullable(),
});

export type Product = z.infer<typeof productSchema>;

const DEFAULT_TERM_MONTHS = 12;

export function getTermMonths(registration: Product): number {
  return registration.termMonths ?? DEFAULT_TERM_MONTHS;
}

export function coversActivity(
  product: Pick<Product, 'activity'>,
  activity: Product['activity'],
): boolean {
  const isCombined = activity === 'fish' || activity === 'hunt';
  return product.activity === activity || (product.activity === 'combination' && isCombined);
}
