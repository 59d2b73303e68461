import { and, isNotNull, lt, sql } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { publishPresence } from './publishPresence';

const PRESENCE_TIMEOUT_MS = 90_000;

/** Renews the devices that are online on this process, and marks offline those of a process that has died. */
export async function refreshPresence(context: ServiceContext): Promise<void> {
  const { database, clock, events } = context;
  const now = clock.now();

  await database
    .update(devices)
    .set({ lastSeenAt: now })
    .where(sql`${devices.onlineSocketId} = any(${sql.param(events.getLocalSocketIds())})`);

  const timedOutDevices = await database
    .update(devices)
    .set({ onlineSocketId: null })
    .where(
      and(isNotNull(devices.onlineSocketId), lt(devices.lastSeenAt, new Date(now.getTime() - PRESENCE_TIMEOUT_MS))),
    )
    .returning({ userId: devices.userId });
  for (const { userId } of timedOutDevices) {
    await publishPresence(context, userId);
  }
}
