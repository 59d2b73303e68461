import type { UserProfile } from '@tern/protocol';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';
import { memberships } from '../../database/schema/conversations';
import { matchCurrentMembers } from '../conversations/conversationAccess';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

/** Returns the current members, longest-standing first. `filter` is a condition on `memberships`. */
export async function selectMemberProfiles(
  database: Database,
  conversationId: string,
  filter?: SQL,
): Promise<UserProfile[]> {
  const members = await database
    .select(profileColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(matchCurrentMembers(conversationId), filter))
    .orderBy(memberships.joinSeq, memberships.joinIndex);
  return members.map(serializeProfile);
}
