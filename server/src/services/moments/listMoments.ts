import { MOMENT_LIST_COMMENT_COUNT, MOMENT_LIST_LIKER_COUNT, type MomentCursor, type MomentPage } from '@tern/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { friendships } from '../../database/schema/friends';
import { moments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { matchOlderRows, orderNewestFirst, PAGE_QUERY_LIMIT, splitPage } from './keysetPaging';
import { matchVisibleMoment } from './momentAccess';
import { serializeMoments } from './serializeMoments';

interface MomentListQuery {
  /** Selects one person's timeline instead of the feed. */
  authorId?: string;
  cursor?: MomentCursor;
}

/** Implied by `matchVisibleMoment`. As a join, it lets the planner start from the viewer's friends. */
function matchFeedAuthor(viewerId: string): SQL {
  return sql`${moments.authorId} in (
    select ${friendships.friendId} from ${friendships} where ${friendships.ownerId} = ${viewerId}
    union all select ${viewerId}::uuid
  )`;
}

export async function listMoments(
  { database }: ServiceContext,
  viewerId: string,
  { authorId, cursor }: MomentListQuery,
): Promise<MomentPage> {
  const rows = await database
    .select()
    .from(moments)
    .where(
      and(
        authorId ? eq(moments.authorId, authorId) : matchFeedAuthor(viewerId),
        matchOlderRows(moments, cursor),
        matchVisibleMoment(viewerId),
      ),
    )
    .orderBy(...orderNewestFirst(moments))
    .limit(PAGE_QUERY_LIMIT);

  const { pageRows, nextCursor } = splitPage(rows);
  const limits = { likerCount: MOMENT_LIST_LIKER_COUNT, commentCount: MOMENT_LIST_COMMENT_COUNT };
  return { moments: await serializeMoments(database, pageRows, { viewerId, limits }), nextCursor };
}
