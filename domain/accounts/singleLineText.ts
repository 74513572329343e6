import { z } from 'zod';

/** Required text whose line breaks, control characters and repeated spaces become one space. */
export function createSingleLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .min(1, 'field_required')
    .max(maxLength, 'field_too_long');
}
