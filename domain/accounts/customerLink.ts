import { z } from 'zod';
import { birthDateSchema } from './birthDate';
import { verificationCodeSchema } from './credentials';
import { createSingleLineSchema } from './singleLineText';

export const customerClaimSchema = z.object({
  customerId: createSingleLineSchema(64),
  surname: createSingleLineSchema(100),
  dob: birthDateSchema,
});

export const linkConfirmationSchema = z.object({ code: verificationCodeSchema });

/** What a user states about an agency record in order to link it. */
export type CustomerClaim = z.output<typeof customerClaimSchema>;
