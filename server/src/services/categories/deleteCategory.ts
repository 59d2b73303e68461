import { eq } from 'drizzle-orm';

import { categories } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { assertCategoryExists } from './categoryAssertions';
import { lockCategories } from './lockCategories';

/** The foreign key of `friendships.categoryId` moves the category's members to the default Friends section. */
export async function deleteCategory(
  { database, events }: ServiceContext,
  ownerId: string,
  categoryId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    assertCategoryExists(await lockCategories(transaction, ownerId), categoryId);
    await transaction.delete(categories).where(eq(categories.id, categoryId));
  });

  events.publishToUsers([ownerId], 'contacts:changed');
}
