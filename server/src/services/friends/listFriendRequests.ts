import type { FriendRequest } from '@tern/protocol';
import { and, desc, eq, gt, or, sql } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { friendRequests } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { matchReceivedRequests } from './friendConditions';
import { getRequestStatus } from './friendRequestStatus';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

const LISTED_PERIOD_MS = 30 * 24 * 60 * 60_000;

/** Returns the requests sent and received in the last 30 days, newest first. */
export async function listFriendRequests(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<FriendRequest[]> {
  const now = clock.now();
  const { fromUserId, toUserId, createdAt } = friendRequests;
  const rows = await database
    .select({ request: friendRequests, user: profileColumns })
    .from(friendRequests)
    .innerJoin(users, eq(users.id, sql`case when ${fromUserId} = ${userId} then ${toUserId} else ${fromUserId} end`))
    .where(
      and(
        or(eq(fromUserId, userId), matchReceivedRequests(userId)),
        gt(createdAt, new Date(now.getTime() - LISTED_PERIOD_MS)),
      ),
    )
    .orderBy(desc(createdAt));

  return rows.map(({ request, user }) => ({
    id: request.id,
    direction: request.toUserId === userId ? 'received' : 'sent',
    user: serializeProfile(user),
    note: request.note,
    status: getRequestStatus(request, now),
    createdAt: request.createdAt.getTime(),
  }));
}
