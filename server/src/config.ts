import { CODE_RESEND_INTERVAL_SECONDS } from '@tern/protocol';
import { camelCase, constantCase, mapKeys, pickBy } from 'es-toolkit';
import { z } from 'zod';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimit {
  count: number;
  seconds: number;
}

export const DEFAULT_RATE_LIMITS = {
  sends: { count: 200, seconds: 10 },
  typingEvents: { count: 30, seconds: 10 },
  presenceUpdates: { count: 60, seconds: MINUTE_SECONDS },
  codeResends: { count: 1, seconds: CODE_RESEND_INTERVAL_SECONDS },
  codesPerAddress: { count: 10, seconds: DAY_SECONDS },
  codesPerIp: { count: 60, seconds: HOUR_SECONDS },
  passwordFailures: { count: 10, seconds: 15 * MINUTE_SECONDS },
  passwordFailuresPerIp: { count: 200, seconds: 15 * MINUTE_SECONDS },
  userLookups: { count: 60, seconds: HOUR_SECONDS },
  friendRequests: { count: 50, seconds: DAY_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const positiveIntegerSchema = z.coerce.number<string>().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Parses `sends=400/10`. */
const rateLimitOverrideSchema = z
  .string()
  .regex(/^\w+=[1-9]\d*\/[1-9]\d*$/, 'must be a list of name=count/seconds')
  .transform((text) => {
    const [name = '', count, seconds] = text.split(/[=/]/);
    return { name, count: Number(count), seconds: Number(seconds) };
  })
  .refine(({ name }) => name in DEFAULT_RATE_LIMITS, `names must be in: ${Object.keys(DEFAULT_RATE_LIMITS).join(' ')}`);

/** Each key is read from the environment variable of the same name in upper snake case. */
const configSchema = z.object({
  databaseUrl: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  secretKey: z.string().min(32),
  smtpUrl: z.url({ protocol: /^smtps?$/ }),
  mailFrom: z.string(),
  smsGatewayUrl: httpUrlSchema.optional(),
  smsGatewayToken: z.string().optional(),
  storageDirectory: z.string(),
  listenHost: z.string().default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(4000),
  databasePoolSize: positiveIntegerSchema.default(16),
  trustedProxyCount: z.coerce.number().int().nonnegative().default(0),
  allowedOrigins: listSchema.default([]),
  rateLimits: listSchema.pipe(z.array(rateLimitOverrideSchema)).default([]),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

/** Throws a ConfigError that names every missing or invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const values = mapKeys(pickBy(environment, Boolean), (_value, name) => camelCase(name));
  const result = configSchema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${constantCase(String(issue.path[0]))}: ${issue.message}`);
    throw new ConfigError(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
