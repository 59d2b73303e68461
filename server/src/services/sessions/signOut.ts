import type { ServiceContext } from '../context';
import { publishRevocation } from './publishRevocation';
import { revokeSessions } from './revokeSessions';
import { createDeviceNotFoundError, matchActiveDevice, type DeviceKey } from '../devices/activeDevices';

/** Signs out the caller's own device, or another device of the same user. */
export async function signOut(context: ServiceContext, key: DeviceKey): Promise<void> {
  const revokedDeviceIds = await context.database.transaction((transaction) =>
    revokeSessions(transaction, matchActiveDevice(key)),
  );
  if (revokedDeviceIds.length === 0) {
    throw createDeviceNotFoundError(key);
  }

  publishRevocation(context, key.userId, revokedDeviceIds);
}
