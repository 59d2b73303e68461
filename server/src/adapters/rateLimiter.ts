import { ApiError } from '@tern/protocol';
import { mapValues } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import type { RedisConnections } from './redis';
import { DEFAULT_RATE_LIMITS, type Config, type RateLimitName } from '../config';

export interface RateLimiter {
  /** Throws `rate_limited` when `key` has used up the limit. */
  consumePoints: (name: RateLimitName, key: string, pointCount?: number) => Promise<void>;
  refundPoint: (name: RateLimitName, key: string) => Promise<void>;
}

export function createRateLimiter(config: Config, redis: RedisConnections | null): RateLimiter {
  const limiters = mapValues(DEFAULT_RATE_LIMITS, (defaultLimit, name) => {
    const { count, seconds } = config.rateLimits.findLast((override) => override.name === name) ?? defaultLimit;
    const options = { keyPrefix: name, points: count, duration: seconds };
    const memoryLimiter = new RateLimiterMemory(options);
    // While Redis is down, each process counts by itself.
    return redis
      ? new RateLimiterRedis({ ...options, storeClient: redis.commands, insuranceLimiter: memoryLimiter })
      : memoryLimiter;
  });

  return {
    async consumePoints(name, key, pointCount = 1) {
      const limiter = limiters[name];
      try {
        await limiter.consume(key, pointCount);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        const message = `Rate limit ${name} of ${limiter.points} in ${limiter.duration} s is exceeded`;
        throw new ApiError('rate_limited', message, Math.ceil(error.msBeforeNext / 1000));
      }
    },
    async refundPoint(name, key) {
      await limiters[name].reward(key);
    },
  };
}
