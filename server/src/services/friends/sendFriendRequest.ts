import { ApiError, type FriendRequestStatus, type NewFriendRequest } from '@tern/protocol';

import { friendRequests } from '../../database/schema/friends';
import { lockAccount } from '../accounts/lockAccount';
import { hasBlocked } from '../blocks/hasBlocked';
import type { ServiceContext } from '../context';
import { areFriends } from './areFriends';
import { matchRequestRow } from './friendConditions';
import { getRequestStatus } from './friendRequestStatus';
import { getRequestViewerIds } from './getRequestViewerIds';
import { lockUserPair } from './lockUserPair';
import { publishFriendshipChange } from './publishFriendshipChange';
import { settleFriendRequest } from './settleFriendRequest';
import { pushFriendRequest } from '../notifications/pushFriendRequest';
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

  const { status, viewerIds, shouldPush } = await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, fromUserId, toUserId);
    await lockAccount(transaction, fromUserId);
    const recipient = await getProfile(transaction, toUserId);
    if (recipient.isDeleted) {
      throw new ApiError('not_found', `toUserId ${toUserId} is a deleted account`);
    }
    if (await areFriends(transaction, fromUserId, toUserId)) {
      throw new ApiError('already_friends', `toUserId ${toUserId} is already a friend`);
    }
    if (await hasBlocked(transaction, fromUserId, toUserId)) {
      throw new ApiError('user_blocked', `toUserId ${toUserId} is blocked by the caller`);
    }

    const [crossingRequest] = await transaction
      .select()
      .from(friendRequests)
      .where(matchRequestRow(toUserId, fromUserId))
      .for('update');
    if (crossingRequest && getRequestStatus(crossingRequest, now) === 'pending') {
      await settleFriendRequest(transaction, { request: crossingRequest, status: 'accepted', now });
      return { status: 'accepted' as const, viewerIds: [fromUserId, toUserId], shouldPush: false };
    }

    const [earlierRequest] = await transaction
      .select()
      .from(friendRequests)
      .where(matchRequestRow(fromUserId, toUserId));
    const isAlreadyShown =
      earlierRequest && !earlierRequest.isHiddenFromRecipient && getRequestStatus(earlierRequest, now) === 'pending';
    const isHiddenFromRecipient = await hasBlocked(transaction, toUserId, fromUserId);
    const values = { fromUserId, toUserId, note, status: 'pending', isHiddenFromRecipient, createdAt: now } as const;
    await transaction
      .insert(friendRequests)
      .values(values)
      .onConflictDoUpdate({ target: [friendRequests.fromUserId, friendRequests.toUserId], set: values });
    return {
      status: values.status,
      viewerIds: getRequestViewerIds(values),
      shouldPush: !isHiddenFromRecipient && !isAlreadyShown,
    };
  });

  context.events.publishToUsers(viewerIds, 'friend-requests:changed');
  if (status === 'accepted') {
    await publishFriendshipChange(context, [fromUserId, toUserId]);
  }
  if (shouldPush) {
    await pushFriendRequest(context, fromUserId, toUserId);
  }
  return status;
}
