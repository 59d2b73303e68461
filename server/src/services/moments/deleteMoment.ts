import { and, eq } from 'drizzle-orm';

import { momentActivities, momentComments, momentLikes, moments } from '../../database/schema/moments';
import type { ServiceContext } from '../context';
import { listMomentViewerIds } from './listMomentViewerIds';
import { createMomentNotFoundError, type MomentKey } from './momentAccess';
import { deleteMomentPhotos } from './momentPhotos';

/** Removes the content of one's own post. Deleting it again changes nothing. */
export async function deleteMoment(context: ServiceContext, key: MomentKey): Promise<void> {
  const { backgroundTasks, clock, database, events } = context;
  const { momentId } = key;
  const isOwnMoment = and(eq(moments.id, momentId), eq(moments.authorId, key.viewerId));

  const [moment] = await database.select({ deletedAt: moments.deletedAt }).from(moments).where(isOwnMoment);
  if (!moment) {
    throw createMomentNotFoundError(key);
  }
  if (moment.deletedAt) {
    return;
  }

  await database.transaction(async (transaction) => {
    await transaction.update(moments).set({ deletedAt: clock.now(), text: '', translations: {} }).where(isOwnMoment);
    for (const table of [momentComments, momentLikes, momentActivities]) {
      await transaction.delete(table).where(eq(table.momentId, momentId));
    }
    await deleteMomentPhotos(transaction, eq(moments.id, momentId));
  });

  backgroundTasks.start(
    listMomentViewerIds(database, momentId).then((viewerIds) =>
      events.publishToUsers(viewerIds, 'moment:deleted', { momentId }),
    ),
  );
}
