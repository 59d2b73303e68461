import type { MomentStatus } from '@tern/protocol';
import { and, eq, gt } from 'drizzle-orm';

import { friendships } from '../../database/schema/friends';
import { momentActivities, momentReadPositions, moments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { orderNewestFirst } from './keysetPaging';
import { matchVisibleActivity } from './listMomentActivities';
import { matchVisibleMoment } from './momentAccess';

// A badge shows any higher count as "99+".
const MAX_UNREAD_ACTIVITY_COUNT = 100;

/** Returns what the tab's dot and the activity badge show. */
export async function getMomentStatus({ database }: ServiceContext, viewerId: string): Promise<MomentStatus> {
  const [position] = await database.select().from(momentReadPositions).where(eq(momentReadPositions.userId, viewerId));
  const { feedReadAt = new Date(0), activityReadAt = new Date(0) } = position ?? {};

  const [[newestUnreadMoment], unreadActivities] = await Promise.all([
    database
      .select({ createdAt: moments.createdAt })
      .from(moments)
      .innerJoin(friendships, and(eq(friendships.ownerId, viewerId), eq(friendships.friendId, moments.authorId)))
      .where(and(gt(moments.createdAt, feedReadAt), matchVisibleMoment(viewerId)))
      .orderBy(...orderNewestFirst(moments))
      .limit(1),
    database
      .select({ id: momentActivities.id })
      .from(momentActivities)
      .innerJoin(moments, eq(moments.id, momentActivities.momentId))
      .where(and(gt(momentActivities.createdAt, activityReadAt), matchVisibleActivity(viewerId)))
      .limit(MAX_UNREAD_ACTIVITY_COUNT),
  ]);

  return {
    feedReadAt: feedReadAt.getTime(),
    activityReadAt: activityReadAt.getTime(),
    newestUnreadAt: newestUnreadMoment?.createdAt.getTime() ?? null,
    unreadActivityCount: unreadActivities.length,
  };
}
