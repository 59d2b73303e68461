import type { Conversation } from '@tern/protocol';

import { createNotMemberError, isRequestedMembership, type MembershipKey } from './conversationAccess';
import { defineConversationQuery } from './selectConversations';
import type { Database } from '../../database/connectDatabase';

const selectConversation = defineConversationQuery('select_conversation', isRequestedMembership);

export async function getConversation(database: Database, key: MembershipKey): Promise<Conversation> {
  const [conversation] = await selectConversation(database, { ...key });
  if (!conversation) {
    throw createNotMemberError(key);
  }
  return conversation;
}
