import { ApiError } from '@tern/protocol';
import { and, ne } from 'drizzle-orm';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { matchBlock } from '../blocks/blockConditions';
import { matchCurrentMembers, type ConversationAccess } from '../conversations/conversationAccess';

export interface Callee {
  userId: string;
  isSilenced: boolean;
}

/** Returns the peer of a direct conversation, or those of `calleeIds` who are current members of a group. */
export async function listCallees(
  transaction: Database,
  { conversation, membership }: ConversationAccess,
  calleeIds: string[],
): Promise<Callee[]> {
  const { userId: callerId, peerId } = membership;
  const members = await transaction
    .select({
      userId: memberships.userId,
      mode: memberships.mode,
      hasBlockedCaller: matchBlock(memberships.userId, callerId),
      isBlockedByCaller: matchBlock(callerId, memberships.userId),
    })
    .from(memberships)
    .where(
      and(
        matchCurrentMembers(conversation.id),
        ne(memberships.userId, callerId),
        matchAnyId(memberships.userId, peerId ? [peerId] : calleeIds),
      ),
    );
  if (peerId && members[0]?.isBlockedByCaller) {
    throw new ApiError('callee_blocked', `The caller has blocked userId ${peerId}`);
  }

  return members.map(({ userId, mode, hasBlockedCaller }) => ({
    userId,
    isSilenced: hasBlockedCaller || (conversation.type === 'group' && mode === 'mute'),
  }));
}
