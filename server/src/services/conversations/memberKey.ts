import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { conversations } from '../../database/schema/conversations';

export function getMemberKey(userIds: string[]): string {
  return userIds.toSorted().join(':');
}

export async function findConversationIdByMembers(database: Database, userIds: string[]): Promise<string | undefined> {
  const [conversation] = await database
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.memberKey, getMemberKey(userIds)));
  return conversation?.id;
}
