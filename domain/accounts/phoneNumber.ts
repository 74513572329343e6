import { z } from 'zod';

const SEPARATORS = /[\s()./\p{Pd}\p{Cf}]/gu;
const NORTH_AMERICAN_NUMBER = /^(?:\+?1)?([2-9]\d\d)(\d{3})(\d{4})$/;
const NORMALIZED_NUMBER = /^(\(\d{3}\) \d{3}-\d{4}|\+[2-9]\d{7,14})$/;

/** Outputs "(207) 555-0100" for a North American number and E.164 for any other. */
export const phoneNumberSchema = z
  .string()
  .overwrite(text => text.replace(SEPARATORS, '').replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3'))
  .regex(NORMALIZED_NUMBER, 'account_phone_invalid');
