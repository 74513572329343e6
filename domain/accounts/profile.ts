import { z } from 'zod';
import { birthDateSchema } from './birthDate';
import { personNameSchema } from './personName';
import { phoneNumberSchema } from './phoneNumber';
import { checkPostalAddress, normalizePostalCode, normalizeState } from './postalAddress';
import { createSingleLineSchema } from './singleLineText';
import { residencies } from './user';

export const profileSchema = z
  .object({
    fullName: personNameSchema,
    dob: birthDateSchema,
    phone: phoneNumberSchema,
    street: createSingleLineSchema(120),
    city: createSingleLineSchema(60),
    state: createSingleLineSchema(60).overwrite(normalizeState),
    zip: createSingleLineSchema(12).overwrite(normalizePostalCode),
    residency: z.enum(residencies, 'account_residency_required'),
  })
  .superRefine((profile, context) => {
    const violation = checkPostalAddress(profile);
    if (violation?.field) {
      context.addIssue({ code: 'custom', message: violation.code, path: [violation.field] });
    }
  });

export type Profile = z.output<typeof profileSchema>;
