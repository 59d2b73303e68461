import { ApiError } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { friendships } from '../../database/schema/friends';
import { matchBlock } from '../blocks/blockConditions';

/**
 * Throws `not_friends` unless all of `userIds` are friends of the inviter. Those who have blocked the
 * inviter are left out without an error, which would reveal the block.
 */
export async function filterInviteeIds(transaction: Database, inviterId: string, userIds: string[]): Promise<string[]> {
  const friends = await transaction
    .select({ id: friendships.friendId, isBlocker: matchBlock(friendships.friendId, inviterId) })
    .from(friendships)
    .where(and(eq(friendships.ownerId, inviterId), matchAnyId(friendships.friendId, userIds)))
    // A concurrent account deletion waits for this transaction, and then finds the new membership.
    .for('key share');

  const friendsById = new Map(friends.map((friend) => [friend.id, friend]));
  const nonFriendId = userIds.find((userId) => !friendsById.has(userId));
  if (nonFriendId) {
    throw new ApiError('not_friends', `userId ${nonFriendId} is not a friend of the caller`);
  }
  return userIds.filter((userId) => !friendsById.get(userId)?.isBlocker);
}
