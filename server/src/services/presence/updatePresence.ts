import { and, eq } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import type { Caller, ServiceContext } from '../context';
import { publishPresence } from './publishPresence';

export async function updatePresence(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { socketId, isOnline }: { socketId: string; isOnline: boolean },
): Promise<void> {
  if (isOnline) {
    await context.rateLimiter.consumePoints('presenceUpdates', deviceId);
  }

  // A socket that times out after its device has reconnected must not mark the device offline.
  const isCurrentSocket = isOnline ? undefined : eq(devices.onlineSocketId, socketId);
  const { rowCount } = await context.database
    .update(devices)
    .set({ onlineSocketId: isOnline ? socketId : null, lastSeenAt: context.clock.now() })
    .where(and(eq(devices.id, deviceId), isCurrentSocket));

  if (rowCount !== 0) {
    await publishPresence(context, userId);
  }
}
