import { ApiError } from '@tern/protocol';
import { and, arrayContains, eq, not, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { deviceTransfers, type DeviceTransferRow } from '../../database/schema/deviceTransfers';
import type { Caller } from '../context';

/** A device lists each transfer of its user, until it removes it. */
export function matchListedTransfers({ userId, deviceId }: Caller): SQL | undefined {
  return and(eq(deviceTransfers.userId, userId), not(arrayContains(deviceTransfers.removedByDeviceIds, [deviceId])));
}

/** A transfer that the caller does not list answers like one that does not exist. */
export async function lockListedTransfer(
  transaction: Database,
  caller: Caller,
  transferId: string,
): Promise<DeviceTransferRow> {
  const [transfer] = await transaction
    .select()
    .from(deviceTransfers)
    .where(and(eq(deviceTransfers.id, transferId), matchListedTransfers(caller)))
    .for('update');
  if (!transfer) {
    throw new ApiError('not_found', `transferId ${transferId} does not exist for deviceId ${caller.deviceId}`);
  }
  return transfer;
}
