import { ApiError, type ContactUpdate } from '@tern/protocol';

import { friendships } from '../../database/schema/friends';
import { assertCategoryExists } from '../categories/categoryAssertions';
import { lockCategories } from '../categories/lockCategories';
import type { ServiceContext } from '../context';
import { matchFriendshipRow } from './friendConditions';

export async function updateContact(
  { database, events }: ServiceContext,
  ownerId: string,
  { friendId, ...update }: ContactUpdate & { friendId: string },
): Promise<void> {
  await database.transaction(async (transaction) => {
    if (update.categoryId) {
      assertCategoryExists(await lockCategories(transaction, ownerId), update.categoryId);
    }
    const { rowCount } = await transaction.update(friendships).set(update).where(matchFriendshipRow(ownerId, friendId));
    if (rowCount === 0) {
      throw new ApiError('not_friends', `userId ${friendId} is not a friend of the caller`);
    }
  });

  events.publishToUsers([ownerId], 'contacts:changed');
}
