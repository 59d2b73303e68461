import { and } from 'drizzle-orm';

import { matchCurrentMembers } from './conversationAccess';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';

/** Returns the user ids of the current members, or only of those among `candidateIds`. */
export async function listMemberIds(
  database: Database,
  conversationId: string,
  candidateIds?: string[],
): Promise<string[]> {
  const members = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(matchCurrentMembers(conversationId), candidateIds && matchAnyId(memberships.userId, candidateIds)));
  return members.map((member) => member.userId);
}
