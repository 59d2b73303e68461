import { ApiError } from '@tern/protocol';

import type { GroupChange } from './changeGroup';
import { listMemberIds } from '../conversations/listMemberIds';

/** Throws unless `userId` is a current member other than the actor. */
export async function requireOtherMember({ transaction, group, actorId }: GroupChange, userId: string): Promise<void> {
  if (userId === actorId) {
    throw new ApiError('invalid_request', 'userId must differ from the id of the caller');
  }
  const memberIds = await listMemberIds(transaction, group.conversationId, [userId]);
  if (memberIds.length === 0) {
    throw new ApiError('not_found', `userId ${userId} is not a member of conversationId ${group.conversationId}`);
  }
}
