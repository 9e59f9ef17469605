import { z } from 'zod';

/** One refresh of a full schedule in the app sends about 200 requests. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 1200;
const DEFAULT_PORT = 8787;
/** Matches `user@host` and `Name <user@host>`. */
const SENDER_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/;

type Environment = Record<string, string | undefined>;

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

export const listenSettingsSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], { error: 'must be an IP address or a host name' })
    .default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be an integer from 0 to 65535' })
    .int()
    .min(0)
    .max(65_535)
    .default(DEFAULT_PORT),
});

export const databaseSettingsSchema = z.object({
  DATABASE_PATH: z.string({ error: 'must be the path of the SQLite file' }),
});

export const serverSettingsSchema = z.object({
  ...listenSettingsSchema.shape,
  ...databaseSettingsSchema.shape,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string({ error: 'must be an email address' }).regex(SENDER_PATTERN),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number({ error: 'must be a positive integer' })
    .int()
    .positive()
    .default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
});

/**
 * Validates `environment` against `schema`; a blank value counts as unset.
 * The error names each bad setting but omits its value, because SMTP_URL holds a password.
 */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(lines.join('\n'));
  }
  return result.data;
}
