import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const VERIFICATION_CODE_LENGTH = 10;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: 'account_email_invalid', abort: true })
  .regex(z.regexes.email, 'account_email_invalid');

const currentPasswordSchema = z
  .string()
  .min(1, 'account_password_required')
  .max(MAX_PASSWORD_LENGTH, 'account_password_too_long');

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'account_password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'account_password_too_long');

export const verificationCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), 'account_code_malformed');

export const signUpSchema = z.object({
  /** Becomes the user's `authId`, by which the server recognizes a repeated request. */
  id: z.uuid().toLowerCase().optional(),
  email: emailSchema,
  password: newPasswordSchema,
});

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: verificationCodeSchema,
  password: newPasswordSchema,
});

export const accountDeletionSchema = z.object({
  /** Lets the client look up the outcome when the reply is lost. */
  id: z.uuid().optional(),
  password: currentPasswordSchema,
});

export type SignUp = z.output<typeof signUpSchema>;
export type Login = z.output<typeof loginSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
export type AccountDeletion = z.output<typeof accountDeletionSchema>;
