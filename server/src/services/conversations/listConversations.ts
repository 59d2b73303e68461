import type { ConversationList } from '@tern/protocol';
import { and, eq, gt } from 'drizzle-orm';

import { conversations, memberships } from '../../database/schema/conversations';
import type { ServiceContext } from '../context';
import { selectConversations } from './selectConversations';

/** Leaves out conversations that were opened but never written to. */
export async function listConversations(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<ConversationList> {
  return {
    conversations: await selectConversations(
      database,
      and(eq(memberships.userId, userId), gt(conversations.lastSeq, 0)),
    ),
    serverTime: clock.now().getTime(),
  };
}
