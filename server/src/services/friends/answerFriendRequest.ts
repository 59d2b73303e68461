import { ApiError, type FriendRequestAnswer } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { friendRequests } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { matchReceivedRequests } from './friendConditions';
import { getRequestStatus } from './friendRequestStatus';
import { lockUserPair } from './lockUserPair';
import { publishFriendshipChange } from './publishFriendshipChange';
import { settleFriendRequest } from './settleFriendRequest';

export async function answerFriendRequest(
  context: ServiceContext,
  userId: string,
  { requestId, status }: FriendRequestAnswer & { requestId: string },
): Promise<void> {
  const isReceivedRequest = and(eq(friendRequests.id, requestId), matchReceivedRequests(userId));
  const [sender] = await context.database
    .select({ id: friendRequests.fromUserId })
    .from(friendRequests)
    .where(isReceivedRequest);
  if (!sender) {
    throw new ApiError('not_found', `requestId ${requestId} does not exist for userId ${userId}`);
  }

  const now = context.clock.now();
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, sender.id, userId);
    const [request] = await transaction.select().from(friendRequests).where(isReceivedRequest).for('update');
    if (!request || getRequestStatus(request, now) !== 'pending') {
      throw new ApiError('request_not_pending', `requestId ${requestId} was answered, withdrawn or has expired`);
    }
    await settleFriendRequest(transaction, { request, status, now });
  });

  context.events.publishToUsers([sender.id, userId], 'friend-requests:changed');
  if (status === 'accepted') {
    await publishFriendshipChange(context, [sender.id, userId]);
  }
}
