import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';

/** Returns the user ids of the current members. */
export async function listMemberIds(database: Database, conversationId: string): Promise<string[]> {
  const members = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.conversationId, conversationId), isNull(memberships.historyEndSeq)));
  return members.map((member) => member.userId);
}
