import { deleteExpiredCodes } from '../services/accounts/deleteExpiredCodes';
import type { ServiceContext } from '../services/context';
import { expireFriendRequests } from '../services/friends/expireFriendRequests';
import { logUnexpectedError } from '../services/logUnexpectedError';
import { refreshPresence } from '../services/presence/refreshPresence';

export const WORKER_INTERVAL_MS = 30_000;

/** Each is an idempotent sweep on the injected clock, safe to run in every process. */
const WORKERS = [refreshPresence, expireFriendRequests, deleteExpiredCodes];

export async function runWorkers(context: ServiceContext): Promise<void> {
  for (const runWorker of WORKERS) {
    try {
      await runWorker(context);
    } catch (error) {
      logUnexpectedError(context.logger, error, `Worker ${runWorker.name} failed`);
    }
  }
}
