import { matchCurrentMembers } from './conversationAccess';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';

/** Returns the user ids of the current members. */
export async function listMemberIds(database: Database, conversationId: string): Promise<string[]> {
  const members = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(matchCurrentMembers(conversationId));
  return members.map((member) => member.userId);
}
