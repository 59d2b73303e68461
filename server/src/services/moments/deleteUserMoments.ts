import { eq, or } from 'drizzle-orm';

import { deleteMomentPhotos } from './momentPhotos';
import type { Database } from '../../database/connectDatabase';
import {
  momentActivities,
  momentComments,
  momentLikes,
  momentReadPositions,
  moments,
} from '../../database/schema/moments';

/** Deletes a user's posts, photos, likes, comments and activity. */
export async function deleteUserMoments(transaction: Database, userId: string): Promise<void> {
  await deleteMomentPhotos(transaction, eq(moments.authorId, userId));
  await transaction.delete(moments).where(eq(moments.authorId, userId));
  await transaction.delete(momentLikes).where(eq(momentLikes.userId, userId));
  await transaction.delete(momentComments).where(eq(momentComments.authorId, userId));
  await transaction
    .delete(momentActivities)
    .where(or(eq(momentActivities.actorId, userId), eq(momentActivities.recipientId, userId)));
  await transaction.delete(momentReadPositions).where(eq(momentReadPositions.userId, userId));
}
