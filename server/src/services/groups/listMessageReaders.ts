import { ApiError, type UserProfile } from '@tern/protocol';
import { and, gte, lt, ne } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { selectMemberProfiles } from './selectMemberProfiles';
import { assertCanSend, requireConversationAccess, type MembershipKey } from '../conversations/conversationAccess';
import { findVisibleMessage } from '../messages/selectMessages';
import { matchSharing } from '../users/privacyConditions';

/** Returns the members who have read the caller's own message, and who share their read receipts. */
export async function listMessageReaders(
  { database }: ServiceContext,
  key: MembershipKey,
  seq: number,
): Promise<UserProfile[]> {
  assertCanSend(await requireConversationAccess(database, key));
  const message = await findVisibleMessage(database, key, seq);
  if (message?.senderId !== key.userId) {
    throw new ApiError('not_found', `seq ${seq} is not a message of userId ${key.userId}`);
  }

  return selectMemberProfiles(
    database,
    key.conversationId,
    and(
      ne(memberships.userId, key.userId),
      lt(memberships.joinSeq, seq),
      gte(memberships.lastReadSeq, seq),
      matchSharing('sharesReadReceipts', memberships.userId, key.userId),
    ),
  );
}
