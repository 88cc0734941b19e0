import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  MAIL_FROM_EMAIL: z.email(),
  BILLING_CONTACT_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  // Each of the four mail workers holds one connection and reads its attachment through another.
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(8).default(16),
  SESSION_LIFETIME_DAYS: positiveIntegerSchema.default(180),
  SIGN_IN_LINKS_PER_EMAIL: positiveIntegerSchema.default(5),
  SIGN_IN_REQUESTS_PER_IP: positiveIntegerSchema.default(200),
  MAX_RECIPIENT_COUNT: positiveIntegerSchema.default(25),
  MAILS_PER_USER_PER_HOUR: positiveIntegerSchema.default(500),
  STORAGE_QUOTA_BYTES: positiveIntegerSchema.default(2 * 1024 ** 3),
  // After MIME encoding this fits the 10 MB that Postfix and Exchange accept by default.
  MAX_ATTACHMENT_BYTES: positiveIntegerSchema.default(7 * 1024 ** 2),
  FILE_RETENTION_DAYS: positiveIntegerSchema.default(30),
  MAIL_RETRY_DELAY_SECONDS: z.coerce.number().positive().default(15),
  MAIL_MAX_ATTEMPT_COUNT: positiveIntegerSchema.default(100),
});

export type Config = z.infer<typeof configSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new Error(`Invalid environment variables (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** An empty variable counts as unset. The error names every invalid variable and none of their values. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
