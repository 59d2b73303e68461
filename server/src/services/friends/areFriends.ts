import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { friendships } from '../../database/schema/friends';

export async function areFriends(database: Database, userId: string, otherUserId: string): Promise<boolean> {
  const isPair = and(eq(friendships.ownerId, userId), eq(friendships.friendId, otherUserId));
  return (await database.$count(friendships, isPair)) > 0;
}
