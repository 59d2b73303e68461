import { and, desc, eq, lte, sql } from 'drizzle-orm';

import { matchVisibleActor } from './momentAccess';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { momentComments, momentLikes, moments, type MomentCommentRow } from '../../database/schema/moments';

interface FeedbackQuery {
  viewerId: string;
  /** Posts that the viewer may see. */
  momentIds: string[];
}

export interface VisibleComment extends Omit<MomentCommentRow, 'translations'> {
  /** The number of visible comments on the same post, regardless of `limit`. */
  totalCount: number;
}

/** Returns the ids of each post's visible likers, oldest first. A post without any has no entry. */
export async function selectLikerIds(
  database: Database,
  { viewerId, momentIds }: FeedbackQuery,
): Promise<Map<string, string[]>> {
  const rows = await database
    .select({
      momentId: momentLikes.momentId,
      likerIds: sql<string[]>`json_agg(${momentLikes.userId} order by ${momentLikes.createdAt})`,
    })
    .from(momentLikes)
    .innerJoin(moments, eq(moments.id, momentLikes.momentId))
    .where(and(matchAnyId(moments.id, momentIds), matchVisibleActor(viewerId, momentLikes.userId)))
    .groupBy(momentLikes.momentId);
  return new Map(rows.map(({ momentId, likerIds }) => [momentId, likerIds]));
}

/** Returns the latest `limit` visible comments of each post, or all of them, oldest first. */
export async function selectVisibleComments(
  database: Database,
  { viewerId, momentIds }: FeedbackQuery,
  limit?: number,
): Promise<VisibleComment[]> {
  const { id, momentId, authorId, replyToUserId, text, createdAt } = momentComments;
  const visibleReplyToUserId = sql<string | null>`
    case when ${matchVisibleActor(viewerId, replyToUserId)} then ${replyToUserId} end`;
  const rankedComments = database
    .select({
      id,
      momentId,
      authorId,
      text,
      createdAt,
      replyToUserId: visibleReplyToUserId.as('reply_to_user_id'),
      totalCount: sql<number>`(count(*) over (partition by ${momentId}))::int`.as('total_count'),
      rank: sql`row_number() over (partition by ${momentId} order by ${desc(createdAt)}, ${desc(id)})`.as('rank'),
    })
    .from(momentComments)
    .innerJoin(moments, eq(moments.id, momentId))
    .where(and(matchAnyId(moments.id, momentIds), matchVisibleActor(viewerId, authorId)))
    .as('ranked_comments');
  return database
    .select()
    .from(rankedComments)
    .where(limit === undefined ? undefined : lte(rankedComments.rank, limit))
    .orderBy(desc(rankedComments.rank));
}
