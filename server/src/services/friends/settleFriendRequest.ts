import type { FriendRequestAnswer } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { friendRequests, friendships, type FriendRequestRow } from '../../database/schema/friends';

interface SettleInput extends FriendRequestAnswer {
  request: FriendRequestRow;
  now: Date;
}

/** Records the answer, and the friendship if it is `accepted`. The transaction must hold `lockUserPair`. */
export async function settleFriendRequest(transaction: Database, { request, status, now }: SettleInput): Promise<void> {
  await transaction.update(friendRequests).set({ status }).where(eq(friendRequests.id, request.id));
  if (status === 'accepted') {
    await transaction.insert(friendships).values([
      { ownerId: request.fromUserId, friendId: request.toUserId, createdAt: now },
      { ownerId: request.toUserId, friendId: request.fromUserId, createdAt: now },
    ]);
  }
}
