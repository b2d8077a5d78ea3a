import {hkdfSync} from 'node:crypto';

import {z} from 'zod';

import {KEY_BYTE_LENGTH} from '../core/cryptography';

export type Environment = Record<string, string | undefined>;

const SECRET_HINT = 'generate one with `openssl rand -base64 32`';

export const positiveIntegerSchema = z.coerce.number().int().positive();
export const httpUrlSchema = z.url({protocol: /^https?$/});
export const databaseUrlSchema = z.string('must be a postgresql:// URL').regex(/^postgres(ql)?:\/\//);
export const commaSeparatedListSchema = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const settingsSchema = z.object({
  TOKEN_SECRET: z.string(`must have at least 32 characters; ${SECRET_HINT}`).min(32),
  KEY_ENCRYPTION_KEY: z.string(`must be 32 bytes in base64; ${SECRET_HINT}`).regex(/^[A-Za-z0-9+/]{43}=$/),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range')),
  ),
  // The defaults allow for a carrier that puts many phones behind one address.
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(6000),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  AUDIO_QUOTA_BYTES: positiveIntegerSchema.default(5 * 1024 ** 3),
});

/** Treats a blank variable as unset. The error lists every invalid variable and none of the values. */
export function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({path, message}) => `  ${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}

const deriveKey = (secret: string | Buffer, purpose: string) =>
  Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTE_LENGTH));

export function parseServerConfig(environment: Environment) {
  const settings = parseEnvironment(settingsSchema, environment);
  const keyEncryptionKey = Buffer.from(settings.KEY_ENCRYPTION_KEY, 'base64');
  return {
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    authRateLimitPerMinute: settings.AUTH_RATE_LIMIT_PER_MINUTE,
    audioQuotaBytes: settings.AUDIO_QUOTA_BYTES,
    // Nothing stored depends on TOKEN_SECRET, so it can be rotated at any time.
    accessTokenKey: deriveKey(settings.TOKEN_SECRET, 'access-token'),
    refreshTokenKey: deriveKey(keyEncryptionKey, 'refresh-token'),
    identityKey: deriveKey(keyEncryptionKey, 'identity'),
    wrappingKey: deriveKey(keyEncryptionKey, 'wrapping'),
  };
}

export type ServerConfig = ReturnType<typeof parseServerConfig>;
