import { and, eq, isNull } from 'drizzle-orm';

import { momentActivities, momentLikes } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { requireVisibleMoment, type MomentKey } from './momentAccess';
import { publishFeedbackChange } from './publishFeedbackChange';

export async function unlikeMoment(context: ServiceContext, key: MomentKey): Promise<void> {
  const { momentId, viewerId: actorId } = key;

  const { authorId, wasLiked } = await context.database.transaction(async (transaction) => {
    const moment = await requireVisibleMoment(transaction, key);
    const deletedLikes = await transaction
      .delete(momentLikes)
      .where(and(eq(momentLikes.momentId, momentId), eq(momentLikes.userId, actorId)))
      .returning();
    await transaction
      .delete(momentActivities)
      .where(
        and(
          eq(momentActivities.momentId, momentId),
          eq(momentActivities.actorId, actorId),
          isNull(momentActivities.commentId),
        ),
      );
    return { authorId: moment.authorId, wasLiked: deletedLikes.length > 0 };
  });

  if (wasLiked) {
    publishFeedbackChange(context, { momentId, actorId, recipientIds: [authorId] });
  }
}
