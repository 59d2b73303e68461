import { truncateGraphemes, type MomentActivity, type MomentActivityPage, type MomentCursor } from '@tern/protocol';
import { and, eq, type SQL } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { momentActivities, momentComments, moments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { matchOlderRows, orderNewestFirst, PAGE_QUERY_LIMIT, splitPage } from './keysetPaging';
import { matchVisibleActor, matchVisibleMoment } from './momentAccess';
import { selectMomentPhotos } from './momentPhotos';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

const MOMENT_EXCERPT_LENGTH = 60;

/** For a query that joins `momentActivities` with `moments`. */
export function matchVisibleActivity(viewerId: string): SQL | undefined {
  return and(
    eq(momentActivities.recipientId, viewerId),
    matchVisibleMoment(viewerId),
    matchVisibleActor(viewerId, momentActivities.actorId),
  );
}

function getActivityType(
  { commentText, replyToUserId }: { commentText: string | null; replyToUserId: string | null },
  viewerId: string,
): MomentActivity['type'] {
  if (commentText === null) {
    return 'like';
  }
  return replyToUserId === viewerId ? 'reply' : 'comment';
}

/** Lists likes and comments on the viewer's posts, and replies to their comments, newest first. */
export async function listMomentActivities(
  { database }: ServiceContext,
  viewerId: string,
  cursor: MomentCursor | undefined,
): Promise<MomentActivityPage> {
  const rows = await database
    .select({
      id: momentActivities.id,
      createdAt: momentActivities.createdAt,
      actor: profileColumns,
      momentId: moments.id,
      momentText: moments.text,
      commentText: momentComments.text,
      replyToUserId: momentComments.replyToUserId,
    })
    .from(momentActivities)
    .innerJoin(moments, eq(moments.id, momentActivities.momentId))
    .innerJoin(users, eq(users.id, momentActivities.actorId))
    .leftJoin(momentComments, eq(momentComments.id, momentActivities.commentId))
    .where(and(matchVisibleActivity(viewerId), matchOlderRows(momentActivities, cursor)))
    .orderBy(...orderNewestFirst(momentActivities))
    .limit(PAGE_QUERY_LIMIT);

  const { pageRows, nextCursor } = splitPage(rows);
  const photosByMomentId = await selectMomentPhotos(
    database,
    pageRows.map((row) => row.momentId),
  );
  const activities = pageRows.map((row) => ({
    id: row.id,
    type: getActivityType(row, viewerId),
    actor: serializeProfile(row.actor),
    commentText: row.commentText,
    moment: {
      id: row.momentId,
      text: truncateGraphemes(row.momentText, MOMENT_EXCERPT_LENGTH),
      photo: photosByMomentId[row.momentId]?.[0] ?? null,
    },
    createdAt: row.createdAt.getTime(),
  }));
  return { activities, nextCursor };
}
