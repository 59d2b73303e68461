import { and, eq, sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../database/definePreparedStatement';
import { devices } from '../../database/schema/accounts';
import type { Caller, ServiceContext } from '../context';
import { publishPresence } from './publishPresence';

const markDeviceOnline = definePreparedStatement('mark_device_online', (database) =>
  database
    .update(devices)
    .set({ onlineSocketId: sql`${sql.placeholder('socketId')}`, lastSeenAt: sql`${sql.placeholder('now')}` })
    .where(eq(devices.id, sql.placeholder('deviceId'))),
);

// A socket that times out after its device has reconnected must not mark the device offline.
const markDeviceOffline = definePreparedStatement('mark_device_offline', (database) =>
  database
    .update(devices)
    .set({ onlineSocketId: null, lastSeenAt: sql`${sql.placeholder('now')}` })
    .where(and(eq(devices.id, sql.placeholder('deviceId')), eq(devices.onlineSocketId, sql.placeholder('socketId')))),
);

export async function updatePresence(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { socketId, isOnline }: { socketId: string; isOnline: boolean },
): Promise<void> {
  if (isOnline) {
    await context.rateLimiter.consumePoints('presenceUpdates', deviceId);
  }

  const updateDevice = isOnline ? markDeviceOnline : markDeviceOffline;
  const { rowCount } = await updateDevice(context.database, { deviceId, socketId, now: context.clock.now() });
  if (rowCount !== 0) {
    await publishPresence(context, userId);
  }
}
