import { and, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { devices } from '../../database/schema/accounts';
import { removeDeviceTransfers } from '../deviceTransfers/removeDeviceTransfers';

/** Revokes the devices that match every condition. Pass the returned ids to `publishRevocation` after the commit. */
export async function revokeSessions(transaction: Database, ...conditions: [SQL, ...SQL[]]): Promise<string[]> {
  const revokedDevices = await transaction
    .update(devices)
    .set({ tokenHash: null })
    .where(and(isNotNull(devices.tokenHash), ...conditions))
    .returning({ id: devices.id });

  const deviceIds = revokedDevices.map((device) => device.id);
  await removeDeviceTransfers(transaction, { deviceIds, failureReason: 'signed_out' });
  return deviceIds;
}
