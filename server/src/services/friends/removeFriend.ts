import { or } from 'drizzle-orm';

import { friendRequests, friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { matchFriendshipRow, matchRequestRow } from './friendConditions';
import { lockRelation } from './lockRelation';
import { publishFriendshipChange } from './publishFriendshipChange';

/** Ends the friendship for both users, and keeps their messages and blocks. Does nothing if they are not friends. */
export async function removeFriend(context: ServiceContext, userId: string, friendId: string): Promise<void> {
  const isRemoved = await context.database.transaction(async (transaction) => {
    await lockRelation(transaction, userId, friendId);
    const { rowCount } = await transaction
      .delete(friendships)
      .where(or(matchFriendshipRow(userId, friendId), matchFriendshipRow(friendId, userId)));
    if (rowCount === 0) {
      return false;
    }
    await transaction
      .delete(friendRequests)
      .where(or(matchRequestRow(userId, friendId), matchRequestRow(friendId, userId)));
    return true;
  });

  if (isRemoved) {
    context.events.publishToUsers([userId, friendId], 'friend-requests:changed');
    await publishFriendshipChange(context, [userId, friendId]);
  }
}
