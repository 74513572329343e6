import { z } from 'zod';

/** Every Ed25519 private key in PKCS #8 form has this header, followed by its 32-byte seed. */
const ED25519_PRIVATE_KEY = /^MC4CAQAwBQYDK2VwBCIEI[A-P][A-Za-z0-9+/]{42}$/;

const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
    ),
  );

const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: addressListSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(12_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  AGENCY_NAME: z.string(),
  AGENCY_PHONE: z.string(),
  AGENCY_EMAIL: z.email(),
  PAYMENT_PAGE_URL: z.url({ protocol: /^https?$/ }),
  PAYMENT_NOTICE_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be "whsec_" and 24 or more base64 bytes'),
  LICENSE_SIGNING_KEY: z
    .string()
    .regex(ED25519_PRIVATE_KEY, 'must be an Ed25519 key as base64 PKCS #8'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

/**
 * A later environment overrides an earlier one, and a blank variable counts as unset. Throws one
 * error that names every missing or invalid variable.
 */
export function parseSettings(...environments: Environment[]): Settings {
  const entries = environments
    .flatMap(environment => Object.entries(environment))
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(entries), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(problems.join('\n'));
}
