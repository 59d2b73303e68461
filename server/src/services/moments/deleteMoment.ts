import { and, eq } from 'drizzle-orm';

import { momentActivities, momentComments, momentLikes, moments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { listMomentViewerIds } from './listMomentViewerIds';
import { createMomentNotFoundError, type MomentKey } from './momentAccess';
import { deleteMomentPhotos } from './momentPhotos';

/** Removes the content of one's own post. Deleting it again changes nothing. */
export async function deleteMoment({ clock, database, events }: ServiceContext, key: MomentKey): Promise<void> {
  const { momentId } = key;

  const viewerIds = await database.transaction(async (transaction) => {
    const formerViewerIds = await listMomentViewerIds(transaction, momentId);
    const [moment] = await transaction
      .update(moments)
      .set({ deletedAt: clock.now(), text: '', translations: {} })
      .where(and(eq(moments.id, momentId), eq(moments.authorId, key.viewerId)))
      .returning({ id: moments.id });
    if (!moment) {
      throw createMomentNotFoundError(key);
    }
    for (const table of [momentComments, momentLikes, momentActivities]) {
      await transaction.delete(table).where(eq(table.momentId, momentId));
    }
    await deleteMomentPhotos(transaction, eq(moments.id, momentId));
    return formerViewerIds;
  });

  events.publishToUsers(viewerIds, 'moment:deleted', { momentId });
}
