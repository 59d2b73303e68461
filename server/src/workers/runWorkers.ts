import { deleteExpiredCodes } from '../services/accounts/deleteExpiredCodes';
import { deleteExpiredAttachments } from '../services/attachments/deleteExpiredAttachments';
import type { ServiceContext } from '../services/context';
import { deleteExpiredDeviceLinks } from '../services/deviceLinks/deleteExpiredDeviceLinks';
import { expireDeviceTransfers } from '../services/deviceTransfers/expireDeviceTransfers';
import { expireFriendRequests } from '../services/friends/expireFriendRequests';
import { logUnexpectedError } from '../services/logUnexpectedError';
import { refreshPresence } from '../services/presence/refreshPresence';
import { indexMessages } from '../services/search/indexMessages';

export const WORKER_INTERVAL_MS = 30_000;

/** Each is an idempotent sweep on the injected clock, safe to run in every process. */
const WORKERS = [
  refreshPresence,
  expireFriendRequests,
  expireDeviceTransfers,
  deleteExpiredAttachments,
  deleteExpiredDeviceLinks,
  deleteExpiredCodes,
  indexMessages,
];

export async function runWorkers(context: ServiceContext): Promise<void> {
  for (const runWorker of WORKERS) {
    try {
      await runWorker(context);
    } catch (error) {
      logUnexpectedError(context.logger, error, `Worker ${runWorker.name} failed`);
    }
  }
}
