import { ApiError } from '@tern/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { friendships } from '../../database/schema/friends';
import {
  momentComments,
  momentPhotos,
  moments,
  type MomentCommentRow,
  type MomentRow,
} from '../../database/schema/moments';
import { matchBlock, matchBlockEitherWay, type UserId } from '../blocks/blockConditions';

export interface MomentKey {
  momentId: string;
  viewerId: string;
}

/** Whether `viewerId` is now in the audience of the query's `moments` row, which may be a deleted post. */
export function matchMomentAudience(viewerId: UserId): SQL<boolean> {
  return sql`(
    ${moments.authorId} = ${viewerId}
    or exists (
      select from ${friendships}
      where ${friendships.ownerId} = ${moments.authorId} and ${friendships.friendId} = ${viewerId} and (
        ${moments.visibility} = 'friends'
        or (${moments.visibility} = 'categories' and ${friendships.categoryId} = any(${moments.categoryIds}))
      )
    ) and not ${matchBlockEitherWay(viewerId, moments.authorId)}
  )`;
}

/** The only rule for seeing a post: whether `viewerId` may see the query's `moments` row now. */
export function matchVisibleMoment(viewerId: UserId): SQL<boolean> {
  return sql`(${moments.deletedAt} is null and ${matchMomentAudience(viewerId)})`;
}

/** Whether `viewerId`, who sees the query's `moments` row, also sees the likes and comments of `actorId` on it. */
export function matchVisibleActor(viewerId: UserId, actorId: UserId): SQL<boolean> {
  return sql`(
    ${actorId} = ${viewerId}
    or (
      ${moments.authorId} = ${viewerId}
      or exists (
        select from ${friendships} where ${friendships.ownerId} = ${viewerId} and ${friendships.friendId} = ${actorId}
      )
    ) and not ${matchBlock(viewerId, actorId)}
  )`;
}

export function createMomentNotFoundError({ momentId, viewerId }: MomentKey): ApiError {
  return new ApiError('not_found', `momentId ${momentId} does not exist for userId ${viewerId}`);
}

/** Inside a transaction, the row lock also keeps the post from being deleted until the commit. */
export async function requireVisibleMoment(database: Database, key: MomentKey): Promise<MomentRow> {
  const [moment] = await database
    .select()
    .from(moments)
    .where(and(eq(moments.id, key.momentId), matchVisibleMoment(key.viewerId)))
    .for('share');
  if (!moment) {
    throw createMomentNotFoundError(key);
  }
  return moment;
}

export async function requireVisibleComment(
  database: Database,
  { momentId, viewerId }: MomentKey,
  commentId: string,
): Promise<{ comment: MomentCommentRow; moment: MomentRow }> {
  const [row] = await database
    .select({ comment: momentComments, moment: moments })
    .from(momentComments)
    .innerJoin(moments, eq(moments.id, momentComments.momentId))
    .where(
      and(
        eq(momentComments.id, commentId),
        eq(moments.id, momentId),
        matchVisibleMoment(viewerId),
        matchVisibleActor(viewerId, momentComments.authorId),
      ),
    );
  if (!row) {
    throw new ApiError('not_found', `commentId ${commentId} does not exist for userId ${viewerId}`);
  }
  return row;
}

/** Whether `viewerId` may see the post of the query's `momentPhotos` row. */
export function matchVisibleMomentPhoto(viewerId: string): SQL {
  return sql`exists (
    select from ${moments} where ${moments.id} = ${momentPhotos.momentId} and ${matchVisibleMoment(viewerId)}
  )`;
}
