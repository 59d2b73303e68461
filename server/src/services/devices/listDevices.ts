import type { Device } from '@tern/protocol';
import { and, desc, eq, isNotNull } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import type { Caller, ServiceContext } from '../context';

/** Returns the user's active devices: the caller's first, then the others in the order of their sign-in. */
export async function listDevices({ database }: ServiceContext, { userId, deviceId }: Caller): Promise<Device[]> {
  const rows = await database
    .select()
    .from(devices)
    .where(and(eq(devices.userId, userId), isNotNull(devices.tokenHash)))
    .orderBy(desc(eq(devices.id, deviceId)), devices.createdAt);

  return rows.map(({ id, name, platform, isTablet, onlineSocketId, lastSeenAt }) => ({
    id,
    name,
    platform,
    isTablet,
    isOnline: onlineSocketId !== null,
    lastSeenAt: lastSeenAt.getTime(),
  }));
}
