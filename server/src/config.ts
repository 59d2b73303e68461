import { CODE_RESEND_INTERVAL_SECONDS } from '@tern/protocol';
import { mapValues, pickBy } from 'es-toolkit';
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
  uploads: { count: 300, seconds: 5 * MINUTE_SECONDS },
  readEvents: { count: 1000, seconds: 10 },
  typingEvents: { count: 30, seconds: 10 },
  presenceUpdates: { count: 60, seconds: MINUTE_SECONDS },
  callStarts: { count: 20, seconds: MINUTE_SECONDS },
  callEvents: { count: 1000, seconds: 10 },
  codeResends: { count: 1, seconds: CODE_RESEND_INTERVAL_SECONDS },
  codesPerAddress: { count: 10, seconds: DAY_SECONDS },
  codesPerIp: { count: 60, seconds: HOUR_SECONDS },
  passwordFailures: { count: 10, seconds: 15 * MINUTE_SECONDS },
  passwordFailuresPerIp: { count: 200, seconds: 15 * MINUTE_SECONDS },
  translations: { count: 300, seconds: MINUTE_SECONDS },
  searches: { count: 240, seconds: MINUTE_SECONDS },
  deviceLinksPerIp: { count: 300, seconds: HOUR_SECONDS },
  deviceTransfers: { count: 1000, seconds: DAY_SECONDS },
  transferProgressEvents: { count: 200, seconds: 10 },
  accountUpdates: { count: 60, seconds: 10 * MINUTE_SECONDS },
  moments: { count: 100, seconds: HOUR_SECONDS },
  momentFeedback: { count: 120, seconds: MINUTE_SECONDS },
  userLookups: { count: 60, seconds: HOUR_SECONDS },
  friendRequests: { count: 50, seconds: DAY_SECONDS },
  groupCreations: { count: 50, seconds: DAY_SECONDS },
  groupChanges: { count: 60, seconds: MINUTE_SECONDS },
  phoneBookHashes: { count: 20_000, seconds: DAY_SECONDS },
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

const configSchema = z
  .object({
    databaseUrl: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    secretKey: z.string().min(32),
    smtpUrl: z.url({ protocol: /^smtps?$/ }),
    mailFrom: z.string(),
    smsGatewayUrl: httpUrlSchema.optional(),
    smsGatewayToken: z.string().optional(),
    pushGatewayUrl: httpUrlSchema.optional(),
    pushIosTopic: z.string().default('app.tern.messenger'),
    translatorUrl: httpUrlSchema.optional(),
    translatorApiKey: z.string().optional(),
    storageDirectory: z.string().default(''),
    s3Bucket: z.string().optional(),
    s3Endpoint: httpUrlSchema.optional(),
    s3Region: z.string().default('us-east-1'),
    s3AccessKeyId: z.string().optional(),
    s3SecretAccessKey: z.string().optional(),
    stunUrls: listSchema.pipe(z.array(z.string().regex(/^stuns?:\S+$/, 'must be a list of stun: URLs'))).default([]),
    turnUrls: listSchema.pipe(z.array(z.string().regex(/^turns?:\S+$/, 'must be a list of turn: URLs'))).default([]),
    turnSecret: z.string().optional(),
    iceTransportPolicy: z.enum(['all', 'relay']).default('all'),
    listenHost: z.string().default('127.0.0.1'),
    port: z.coerce.number().int().min(0).max(65_535).default(4000),
    redisUrl: z.url({ protocol: /^rediss?$/ }).optional(),
    metricsHost: z.string().default('127.0.0.1'),
    metricsPort: positiveIntegerSchema.max(65_535).optional(),
    databasePoolSize: positiveIntegerSchema.default(16),
    trustedProxyCount: z.coerce.number().int().nonnegative().default(0),
    allowedOrigins: listSchema.default([]),
    rateLimits: listSchema.pipe(z.array(rateLimitOverrideSchema)).default([]),
    logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((config) => config.s3Bucket ?? config.storageDirectory, {
    path: ['storageDirectory'],
    error: 'is required without S3_BUCKET',
  })
  .refine((config) => !config.s3Bucket || (config.s3Endpoint && config.s3AccessKeyId && config.s3SecretAccessKey), {
    path: ['s3Bucket'],
    error: 'needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  })
  .refine((config) => config.turnUrls.length === 0 || config.turnSecret, {
    path: ['turnSecret'],
    error: 'is required with TURN_URLS',
  })
  .refine((config) => config.iceTransportPolicy === 'all' || config.turnUrls.length > 0, {
    path: ['turnUrls'],
    error: 'is required with ICE_TRANSPORT_POLICY=relay',
  });

export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

/** `s3Bucket` is read from `S3_BUCKET`. */
function getVariableName(key: string): string {
  return key.replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Throws a ConfigError that names every missing or invalid variable. A blank variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const values = mapValues(configSchema.shape, (_schema, key) => environment[getVariableName(key)]?.trim());
  const result = configSchema.safeParse(pickBy(values, Boolean), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${getVariableName(String(issue.path[0]))}: ${issue.message}`);
    throw new ConfigError(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
