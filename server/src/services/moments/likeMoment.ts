import { momentLikes } from '../../database/schema/moments';
import { lockAccount } from '../accounts/lockAccount';
import type { ServiceContext } from '../context';
import { insertActivities } from './insertActivities';
import { requireVisibleMoment, type MomentKey } from './momentAccess';
import { publishFeedbackChange } from './publishFeedbackChange';

/** Liking a post again changes nothing. */
export async function likeMoment(context: ServiceContext, key: MomentKey): Promise<void> {
  const { momentId, viewerId: actorId } = key;
  await context.rateLimiter.consumePoints('momentFeedback', actorId);
  const createdAt = context.clock.now();

  const recipientIds = await context.database.transaction(async (transaction) => {
    await lockAccount(transaction, actorId);
    const moment = await requireVisibleMoment(transaction, key);
    const [like] = await transaction
      .insert(momentLikes)
      .values({ momentId, userId: actorId, createdAt })
      .onConflictDoNothing()
      .returning();
    return like && insertActivities(transaction, { momentId, actorId, commentId: null, createdAt }, [moment.authorId]);
  });

  if (recipientIds) {
    publishFeedbackChange(context, { momentId, actorId, recipientIds });
  }
}
