import { and, eq, lte } from 'drizzle-orm';

import { friendRequests } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { getExpiryCutoff } from './friendRequestStatus';
import { getRequestViewerIds } from './getRequestViewerIds';

export async function expireFriendRequests({ database, clock, events }: ServiceContext): Promise<void> {
  const expiredRequests = await database
    .update(friendRequests)
    .set({ status: 'expired' })
    .where(and(eq(friendRequests.status, 'pending'), lte(friendRequests.createdAt, getExpiryCutoff(clock.now()))))
    .returning();

  events.publishToUsers(expiredRequests.flatMap(getRequestViewerIds), 'friend-requests:changed');
}
