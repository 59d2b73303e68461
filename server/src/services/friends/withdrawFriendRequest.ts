import { ApiError } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { friendRequests } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { getRequestViewerIds } from './getRequestViewerIds';

export async function withdrawFriendRequest(context: ServiceContext, userId: string, requestId: string): Promise<void> {
  const [request] = await context.database
    .delete(friendRequests)
    .where(
      and(
        eq(friendRequests.id, requestId),
        eq(friendRequests.fromUserId, userId),
        eq(friendRequests.status, 'pending'),
      ),
    )
    .returning();
  if (!request) {
    throw new ApiError('not_found', `requestId ${requestId} is not a pending request from userId ${userId}`);
  }

  context.events.publishToUsers(getRequestViewerIds(request), 'friend-requests:changed');
}
