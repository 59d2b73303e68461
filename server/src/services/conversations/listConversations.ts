import type { ConversationList } from '@tern/protocol';
import { and, eq, gt, sql } from 'drizzle-orm';

import { conversations, memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { defineConversationQuery } from './selectConversations';

const selectUserConversations = defineConversationQuery(
  'select_user_conversations',
  and(eq(memberships.userId, sql.placeholder('userId')), gt(conversations.lastSeq, 0)),
);

/** Leaves out conversations that were opened but never written to. */
export async function listConversations(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<ConversationList> {
  return {
    conversations: await selectUserConversations(database, { userId }),
    serverTime: clock.now().getTime(),
  };
}
