import { matchFriendshipRow } from './friendConditions';
import type { Database } from '../../database/connectDatabase';
import { friendships } from '../../database/schema/friends';

export async function areFriends(database: Database, userId: string, otherUserId: string): Promise<boolean> {
  return (await database.$count(friendships, matchFriendshipRow(userId, otherUserId))) > 0;
}
