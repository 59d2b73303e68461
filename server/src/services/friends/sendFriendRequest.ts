import { ApiError, type FriendRequestStatus, type NewFriendRequest } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { friendRequests } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { areFriends } from './areFriends';
import { getRequestStatus } from './friendRequestStatus';
import { lockUserPair } from './lockUserPair';
import { publishFriendshipChange } from './publishFriendshipChange';
import { settleFriendRequest } from './settleFriendRequest';
import { getProfile } from '../users/getProfile';

/** Returns `accepted` when the request crosses one from the other user, which makes them friends. */
export async function sendFriendRequest(
  context: ServiceContext,
  fromUserId: string,
  { toUserId, note }: NewFriendRequest,
): Promise<FriendRequestStatus> {
  if (toUserId === fromUserId) {
    throw new ApiError('invalid_request', 'toUserId must differ from the id of the caller');
  }
  await context.rateLimiter.consumePoints('friendRequests', fromUserId);
  const now = context.clock.now();

  const status = await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, fromUserId, toUserId);
    const recipient = await getProfile(transaction, toUserId);
    if (recipient.isDeleted) {
      throw new ApiError('not_found', `toUserId ${toUserId} is a deleted account`);
    }
    if (await areFriends(transaction, fromUserId, toUserId)) {
      throw new ApiError('already_friends', `toUserId ${toUserId} is already a friend`);
    }

    const [crossingRequest] = await transaction
      .select()
      .from(friendRequests)
      .where(and(eq(friendRequests.fromUserId, toUserId), eq(friendRequests.toUserId, fromUserId)))
      .for('update');
    if (crossingRequest && getRequestStatus(crossingRequest, now) === 'pending') {
      await settleFriendRequest(transaction, { request: crossingRequest, status: 'accepted', now });
      return 'accepted';
    }

    const values = { fromUserId, toUserId, note, status: 'pending', createdAt: now } as const;
    await transaction
      .insert(friendRequests)
      .values(values)
      .onConflictDoUpdate({ target: [friendRequests.fromUserId, friendRequests.toUserId], set: values });
    return 'pending';
  });

  context.events.publishToUsers([fromUserId, toUserId], 'friend-requests:changed');
  if (status === 'accepted') {
    await publishFriendshipChange(context, [fromUserId, toUserId]);
  }
  return status;
}
