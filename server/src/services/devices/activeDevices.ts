import { ApiError } from '@tern/protocol';
import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { devices } from '../../database/schema/accounts';

export interface DeviceKey {
  userId: string;
  deviceId: string;
}

export function matchActiveDevice({ userId, deviceId }: DeviceKey): SQL {
  return sql`(${devices.id} = ${deviceId} and ${devices.userId} = ${userId} and ${devices.tokenHash} is not null)`;
}

/** Another user's device answers like one that does not exist. */
export function createDeviceNotFoundError({ userId, deviceId }: DeviceKey): ApiError {
  return new ApiError('device_not_found', `deviceId ${deviceId} is not an active device of userId ${userId}`);
}

/** Throws unless the device is signed in, and keeps it from being signed out until the transaction ends. */
export async function lockActiveDevice(transaction: Database, key: DeviceKey): Promise<void> {
  const [device] = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(matchActiveDevice(key))
    .for('share');
  if (!device) {
    throw createDeviceNotFoundError(key);
  }
}
