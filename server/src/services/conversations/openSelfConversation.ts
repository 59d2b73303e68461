import type { Conversation } from '@tern/protocol';

import { requireRow } from '../../database/requireRow';
import { conversations, memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { getConversation } from './getConversation';
import { getMemberKey } from './memberKey';

/** Returns the user's Saved messages, and creates the conversation on first use. */
export async function openSelfConversation({ database, clock }: ServiceContext, userId: string): Promise<Conversation> {
  const now = clock.now();
  const memberKey = getMemberKey([userId]);

  const conversationId = await database.transaction(async (transaction) => {
    // The update changes nothing; unlike `DO NOTHING`, it returns the existing row.
    const { id } = requireRow(
      await transaction
        .insert(conversations)
        .values({ type: 'self', memberKey, createdAt: now })
        .onConflictDoUpdate({ target: conversations.memberKey, set: { memberKey } })
        .returning(),
    );
    await transaction
      .insert(memberships)
      .values({ conversationId: id, userId, isHidden: true, joinedAt: now })
      .onConflictDoNothing();
    return id;
  });

  return getConversation(database, { conversationId, userId });
}
