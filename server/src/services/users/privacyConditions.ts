import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../../database/schema/accounts';
import { matchBlockEitherWay, type UserId } from '../blocks/blockConditions';

// The alias keeps the conditions independent of a `users` row in the enclosing query.
const sharer = alias(users, 'sharer');

/**
 * Whether `viewerId` may see what the `setting` of `userId` governs. A block in either direction has the same
 * effect as the setting being off, so that a blocked user cannot tell the two apart.
 */
export function matchSharing(
  setting: 'sharesLastSeen' | 'sharesReadReceipts',
  userId: UserId,
  viewerId: UserId,
): SQL<boolean> {
  return sql`(
    exists (select from ${users} ${sharer} where ${sharer.id} = ${userId} and ${sharer[setting]})
    and not ${matchBlockEitherWay(userId, viewerId)}
  )`;
}
