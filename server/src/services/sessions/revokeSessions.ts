import { and, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { devices } from '../../database/schema/accounts';

/** Revokes the devices that match every condition. Pass the returned ids to `disconnectDevices` after the commit. */
export async function revokeSessions(database: Database, ...conditions: [SQL, ...SQL[]]): Promise<string[]> {
  const revokedDevices = await database
    .update(devices)
    .set({ tokenHash: null })
    .where(and(isNotNull(devices.tokenHash), ...conditions))
    .returning({ id: devices.id });
  return revokedDevices.map((device) => device.id);
}
