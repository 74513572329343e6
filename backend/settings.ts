import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.string().min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  AGENCY_NAME: z.string().min(1),
  AGENCY_PHONE: z.string().min(1),
  AGENCY_EMAIL: z.email(),
  PAYMENT_PAGE_URL: z.url({ protocol: /^https?$/ }),
  PAYMENT_NOTICE_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be "whsec_" and 24 or more base64 bytes'),
  LICENSE_SIGNING_KEY: z.base64().length(64, 'must be an Ed25519 key as base64 PKCS #8'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid variable. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(problems.join('\n'));
}
