import { and, eq, or } from 'drizzle-orm';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { blocks } from '../../database/schema/blocks';
import { categories, friendRequests, friendships } from '../../database/schema/friends';

/**
 * Deletes the friendships, requests, blocks and categories of an account that is being deleted. Returns the ids of
 * the users who need `contacts:changed` and `friend-requests:changed` after the commit.
 */
export async function deleteUserRelations(transaction: Database, userId: string): Promise<string[]> {
  const friends = await transaction
    .delete(friendships)
    .where(eq(friendships.ownerId, userId))
    .returning({ id: friendships.friendId });
  const friendIds = friends.map((friend) => friend.id);
  await transaction
    .delete(friendships)
    .where(and(matchAnyId(friendships.ownerId, friendIds), eq(friendships.friendId, userId)));
  await transaction.delete(categories).where(eq(categories.ownerId, userId));

  const deletedRequests = await transaction
    .delete(friendRequests)
    .where(or(eq(friendRequests.fromUserId, userId), eq(friendRequests.toUserId, userId)))
    .returning();
  const deletedBlocks = await transaction
    .delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)))
    .returning();

  return [
    ...friendIds,
    ...deletedRequests.flatMap((request) => [request.fromUserId, request.toUserId]),
    ...deletedBlocks.map((block) => block.blockerId),
  ];
}
