import { ApiError, type Conversation } from '@tern/protocol';

import { requireRow } from '../../database/requireRow';
import { conversations, memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { getConversation } from './getConversation';
import { findConversationIdByMembers, getMemberKey } from './memberKey';
import { areFriends } from '../friends/areFriends';
import { lockUserPair } from '../friends/lockUserPair';

/** Returns the pair's conversation, and creates it if they are friends without one. */
export async function openDirectConversation(
  { database, clock }: ServiceContext,
  userId: string,
  peerId: string,
): Promise<Conversation> {
  const conversationId = await database.transaction(async (transaction) => {
    await lockUserPair(transaction, userId, peerId);
    const existingId = await findConversationIdByMembers(transaction, [userId, peerId]);
    if (existingId) {
      return existingId;
    }
    if (!(await areFriends(transaction, userId, peerId))) {
      throw new ApiError('not_friends', `userId ${peerId} is not a friend of the caller`);
    }

    const now = clock.now();
    const { id } = requireRow(
      await transaction
        .insert(conversations)
        .values({ type: 'direct', memberKey: getMemberKey([userId, peerId]), createdAt: now })
        .returning(),
    );
    await transaction.insert(memberships).values([
      { conversationId: id, userId, peerId, isHidden: true, joinedAt: now },
      { conversationId: id, userId: peerId, peerId: userId, isHidden: true, joinedAt: now },
    ]);
    return id;
  });

  return getConversation(database, { conversationId, userId });
}
