import { ApiError } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { blocks } from '../../database/schema/blocks';
import { friendRequests } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { publishBlockChange } from './publishBlockChange';
import { matchRequestRow } from '../friends/friendConditions';
import { lockRelation } from '../friends/lockRelation';
import { getProfile } from '../users/getProfile';

/** Keeps a friendship and the blocked user's own request, because ending either would reveal the block. */
export async function blockUser(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockedId === blockerId) {
    throw new ApiError('invalid_request', 'userId must differ from the id of the caller');
  }

  const hasWithdrawnRequest = await context.database.transaction(async (transaction) => {
    await lockRelation(transaction, blockerId, blockedId);
    if ((await getProfile(transaction, blockedId)).isDeleted) {
      throw new ApiError('not_found', `userId ${blockedId} is a deleted account`);
    }
    await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    await transaction
      .update(friendRequests)
      .set({ isHiddenFromRecipient: true })
      .where(matchRequestRow(blockedId, blockerId));

    // The blocked user could otherwise accept the blocker's pending request.
    const { rowCount } = await transaction
      .delete(friendRequests)
      .where(and(matchRequestRow(blockerId, blockedId), eq(friendRequests.status, 'pending')));
    return rowCount !== 0;
  });

  context.events.publishToUsers(hasWithdrawnRequest ? [blockerId, blockedId] : [blockerId], 'friend-requests:changed');
  await publishBlockChange(context, blockerId, blockedId);
}
