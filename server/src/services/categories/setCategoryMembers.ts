import type { CategoryMembers } from '@tern/protocol';
import { and, eq, not, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/columns';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { assertCategoryExists } from './categoryAssertions';
import { lockCategories } from './lockCategories';

/** Moves the listed friends into the category, and its other members to Friends. Ids of non-friends are ignored. */
export async function setCategoryMembers(
  { database, events }: ServiceContext,
  ownerId: string,
  { categoryId, userIds }: CategoryMembers & { categoryId: string },
): Promise<void> {
  const isListed = matchAnyId(friendships.friendId, userIds);
  const isOutsideCategory = sql`${friendships.categoryId} is distinct from ${categoryId}`;

  await database.transaction(async (transaction) => {
    assertCategoryExists(await lockCategories(transaction, ownerId), categoryId);
    await transaction
      .update(friendships)
      .set({ categoryId: null })
      .where(and(eq(friendships.categoryId, categoryId), not(isListed)));
    await transaction
      .update(friendships)
      .set({ categoryId })
      .where(and(eq(friendships.ownerId, ownerId), isListed, isOutsideCategory));
  });

  events.publishToUsers([ownerId], 'contacts:changed');
}
