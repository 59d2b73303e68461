import { ApiError, type NewMomentComment } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Database } from '../../database/connectDatabase';
import { momentComments } from '../../database/schema/moments';
import { lockAccount } from '../accounts/lockAccount';
import type { ServiceContext } from '../context';
import { insertActivities } from './insertActivities';
import { requireVisibleComment, requireVisibleMoment, type MomentKey } from './momentAccess';
import { publishFeedbackChange } from './publishFeedbackChange';

async function assertIsRetry(transaction: Database, { momentId, viewerId }: MomentKey, id: string): Promise<void> {
  const matchCount = await transaction.$count(
    momentComments,
    and(eq(momentComments.id, id), eq(momentComments.momentId, momentId), eq(momentComments.authorId, viewerId)),
  );
  if (matchCount === 0) {
    throw new ApiError('invalid_request', `id ${id} belongs to another comment`);
  }
}

/** Repeating a request with the same `id` adds nothing. */
export async function addMomentComment(
  context: ServiceContext,
  key: MomentKey,
  { id, text, replyToCommentId }: NewMomentComment,
): Promise<void> {
  const { momentId, viewerId: actorId } = key;
  await context.rateLimiter.consumePoints('momentFeedback', actorId);
  const createdAt = context.clock.now();

  const recipientIds = await context.database.transaction(async (transaction) => {
    await lockAccount(transaction, actorId);
    const moment = await requireVisibleMoment(transaction, key);
    const original = replyToCommentId ? await requireVisibleComment(transaction, key, replyToCommentId) : undefined;
    const replyToUserId = original?.comment.authorId;
    const [comment] = await transaction
      .insert(momentComments)
      .values({ id, momentId, authorId: actorId, replyToUserId, text, createdAt })
      .onConflictDoNothing()
      .returning();
    if (!comment) {
      await assertIsRetry(transaction, key, id);
      return [];
    }
    const activity = { momentId, actorId, commentId: id, createdAt };
    return insertActivities(transaction, activity, compact([moment.authorId, replyToUserId]));
  });

  publishFeedbackChange(context, { momentId, actorId, recipientIds });
}
