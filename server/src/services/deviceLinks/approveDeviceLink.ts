import { deviceLinks } from '../../database/schema/deviceLinks';
import type { Caller, ServiceContext } from '../context';
import { createLinkExpiredError, matchPendingLink } from './deviceLinkStatus';

// Counted from the approval, so that one made in the code's last second still reaches the polling device.
const COLLECTION_TIMEOUT_MS = 60_000;

export async function approveDeviceLink(
  { database, clock }: ServiceContext,
  { deviceId }: Caller,
  code: string,
): Promise<void> {
  const now = clock.now();
  const { rowCount } = await database
    .update(deviceLinks)
    .set({ approvingDeviceId: deviceId, expiresAt: new Date(now.getTime() + COLLECTION_TIMEOUT_MS) })
    .where(matchPendingLink(code, now));
  if (rowCount === 0) {
    throw createLinkExpiredError();
  }
}
