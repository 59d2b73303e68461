import type { Presence } from '@tern/protocol';
import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { devices } from '../../database/schema/accounts';

/** A user is online while any of their devices is. `userFilter` is a condition on `devices.userId`. */
export async function selectPresence(database: Database, userFilter: SQL): Promise<Presence[]> {
  const rows = await database
    .select({
      userId: devices.userId,
      isOnline: sql<boolean>`bool_or(${devices.onlineSocketId} is not null)`,
      lastSeenAt: sql`max(${devices.lastSeenAt})`.mapWith(devices.lastSeenAt),
    })
    .from(devices)
    .where(userFilter)
    .groupBy(devices.userId);
  return rows.map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.getTime() }));
}
