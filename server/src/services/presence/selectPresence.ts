import type { Presence } from '@tern/protocol';
import { sql, type SQL } from 'drizzle-orm';

import { definePreparedStatement, type PreparedStatement } from '../../database/definePreparedStatement';
import { devices } from '../../database/schema/accounts';

/** A user is online while any of their devices is. `userFilter` is a condition on `devices.userId`. */
export function definePresenceQuery(name: string, userFilter: SQL): PreparedStatement<Presence[]> {
  const selectRows = definePreparedStatement(name, (database) =>
    database
      .select({
        userId: devices.userId,
        isOnline: sql<boolean>`bool_or(${devices.onlineSocketId} is not null)`,
        lastSeenAt: sql`max(${devices.lastSeenAt})`.mapWith(devices.lastSeenAt),
      })
      .from(devices)
      .where(userFilter)
      .groupBy(devices.userId),
  );

  return async (database, values) =>
    (await selectRows(database, values)).map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.getTime() }));
}
