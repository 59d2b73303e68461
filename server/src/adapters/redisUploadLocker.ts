import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { ERRORS, type Lock, type Locker } from '@tus/server';
import type { Redis } from 'ioredis';

const LEASE_MS = 5000;
const POLL_INTERVAL_MS = 250;
const ACQUIRE_TIMEOUT_MS = 15_000;

// Renews the holder's lease. Returns 0 if the lease was lost, or if another request is waiting for the lock.
const RENEW_SCRIPT = `
  if redis.call('get', KEYS[1]) ~= ARGV[1] then return 0 end
  redis.call('pexpire', KEYS[1], ARGV[2])
  return 1 - redis.call('exists', KEYS[2])`;
const RELEASE_SCRIPT = `if redis.call('get', KEYS[1]) == ARGV[1] then redis.call('del', KEYS[1]) end`;

function createLock(redis: Redis, uploadKey: string): Lock {
  const lockKey = `upload-lock:${uploadKey}`;
  const waiterKey = `${lockKey}:waiter`;
  const token = randomUUID();
  let renewalTimer: NodeJS.Timeout | undefined;

  return {
    async lock(signal, requestRelease) {
      const deadline = performance.now() + ACQUIRE_TIMEOUT_MS;
      while (!(await redis.set(lockKey, token, 'PX', LEASE_MS, 'NX'))) {
        if (signal.aborted || performance.now() > deadline) {
          throw Object.assign(new Error(`Lock ${lockKey} was not acquired`), ERRORS.ERR_LOCK_TIMEOUT);
        }
        await redis.set(waiterKey, token, 'PX', LEASE_MS);
        await setTimeout(POLL_INTERVAL_MS);
      }
      await redis.del(waiterKey);

      renewalTimer = setInterval(() => {
        void redis
          .eval(RENEW_SCRIPT, 2, lockKey, waiterKey, token, LEASE_MS)
          .then((canContinue) => (canContinue ? undefined : requestRelease()), requestRelease);
      }, POLL_INTERVAL_MS);
    },
    async unlock() {
      clearInterval(renewalTimer);
      // Without Redis the lease expires by itself.
      await Promise.allSettled([redis.eval(RELEASE_SCRIPT, 1, lockKey, token)]);
    },
  };
}

/** Makes a stalled request on one process stop writing before its upload resumes on another. */
export function createRedisUploadLocker(redis: Redis): Locker {
  return { newLock: (uploadKey) => createLock(redis, uploadKey) };
}
