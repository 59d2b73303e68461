import type { Conversation } from '@tern/protocol';

import { createNotMemberError, matchMembership, type MembershipKey } from './conversationAccess';
import { selectConversations } from './selectConversations';
import type { Database } from '../../database/connectDatabase';

export async function getConversation(database: Database, key: MembershipKey): Promise<Conversation> {
  const [conversation] = await selectConversations(database, matchMembership(key));
  if (!conversation) {
    throw createNotMemberError(key);
  }
  return conversation;
}
