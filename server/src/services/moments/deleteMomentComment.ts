import { ApiError } from '@tern/protocol';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { momentComments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { requireVisibleComment, type MomentKey } from './momentAccess';
import { publishFeedbackChange } from './publishFeedbackChange';

/** A comment can be deleted by its author and by the author of the post. */
export async function deleteMomentComment(context: ServiceContext, key: MomentKey, commentId: string): Promise<void> {
  const { comment, moment } = await requireVisibleComment(context.database, key, commentId);
  if (key.viewerId !== comment.authorId && key.viewerId !== moment.authorId) {
    throw new ApiError('not_found', `commentId ${commentId} cannot be deleted by userId ${key.viewerId}`);
  }

  await context.database.delete(momentComments).where(eq(momentComments.id, commentId));

  const recipientIds = compact([moment.authorId, comment.replyToUserId]);
  publishFeedbackChange(context, { momentId: moment.id, actorId: comment.authorId, recipientIds });
}
