import { eq } from 'drizzle-orm';

import { deviceTransfers } from '../../database/schema/deviceTransfers';
import type { Caller, ServiceContext } from '../context';
import { removeDeviceTransfers } from './removeDeviceTransfers';
import { lockListedTransfer } from './transferAccess';

/** Removes the transfer from the caller's list. Other devices keep their entry and their file. */
export async function deleteDeviceTransfer(
  { database, events }: ServiceContext,
  { userId, deviceId }: Caller,
  transferId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockListedTransfer(transaction, { userId, deviceId }, transferId);
    await removeDeviceTransfers(transaction, {
      deviceIds: [deviceId],
      filter: eq(deviceTransfers.id, transferId),
      failureReason: 'cancelled',
    });
  });

  events.publishToUsers([userId], 'device-transfers:changed');
}
