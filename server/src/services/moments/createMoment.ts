import { ApiError, type NewMoment } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { categories } from '../../database/schema/friends';
import { moments } from '../../database/schema/moments';
import { lockAccount } from '../accounts/lockAccount';
import type { ServiceContext } from '../context';
import { listMomentViewerIds } from './listMomentViewerIds';
import { insertMomentPhotos } from './momentPhotos';
import { matchAnyId } from '../../database/columns';

async function assertOwnCategories(transaction: Database, authorId: string, categoryIds: string[]): Promise<void> {
  const matchCount = await transaction.$count(
    categories,
    and(eq(categories.ownerId, authorId), matchAnyId(categories.id, categoryIds)),
  );
  if (matchCount !== categoryIds.length) {
    throw new ApiError('invalid_request', 'categoryIds must be distinct categories of the caller');
  }
}

async function assertOwnMoment(transaction: Database, authorId: string, id: string): Promise<void> {
  const [moment] = await transaction.select({ authorId: moments.authorId }).from(moments).where(eq(moments.id, id));
  if (moment?.authorId !== authorId) {
    throw new ApiError('invalid_request', `id ${id} is already in use`);
  }
}

/** Repeating a request with the same `id` changes nothing. */
export async function createMoment(context: ServiceContext, authorId: string, newMoment: NewMoment): Promise<void> {
  const { backgroundTasks, clock, database, events, rateLimiter } = context;
  const { id, text, visibility, categoryIds } = newMoment;
  await rateLimiter.consumePoints('moments', authorId);

  await database.transaction(async (transaction) => {
    await lockAccount(transaction, authorId);
    const [moment] = await transaction
      .insert(moments)
      .values({ id, authorId, text, visibility, categoryIds, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: moments.id });
    if (moment) {
      await assertOwnCategories(transaction, authorId, categoryIds);
      await insertMomentPhotos(transaction, authorId, newMoment);
    } else {
      await assertOwnMoment(transaction, authorId, id);
    }
  });

  backgroundTasks.start(
    listMomentViewerIds(database, id).then((viewerIds) =>
      events.publishToUsers(viewerIds, 'moment:posted', { authorId }),
    ),
  );
}
