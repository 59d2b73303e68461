import { and, eq, getTableColumns } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { groups, type GroupRow } from '../../database/schema/groups';
import type { ServiceContext } from '../context';
import { leaveLockedGroups } from './leaveGroup';
import { matchCurrentMembers } from '../conversations/conversationAccess';
import { lockConversationRows } from '../conversations/lockConversation';
import { publishDeliveries } from '../messages/publishDeliveries';

/** Bounds how long a send to one of the groups waits for its lock. */
export const MAX_GROUPS_PER_TRANSACTION = 50;

function listJoinedGroups(database: Database, userId: string, candidateIds?: string[]): Promise<GroupRow[]> {
  return database
    .select(getTableColumns(groups))
    .from(groups)
    .innerJoin(memberships, matchCurrentMembers(groups.conversationId))
    .where(and(eq(memberships.userId, userId), candidateIds && matchAnyId(groups.conversationId, candidateIds)));
}

/** Uses several transactions, so call it outside any other. It is safe to repeat. */
export async function leaveAllGroups(context: ServiceContext, userId: string): Promise<void> {
  const { database, clock } = context;
  const joinedIds = (await listJoinedGroups(database, userId)).map((group) => group.conversationId);

  for (const conversationIds of chunk(joinedIds, MAX_GROUPS_PER_TRANSACTION)) {
    const notices = await database.transaction(async (transaction) => {
      await lockConversationRows(transaction, conversationIds);
      // A membership may have ended since it was listed.
      const lockedGroups = await listJoinedGroups(transaction, userId, conversationIds);
      return leaveLockedGroups({ transaction, actorId: userId, now: clock.now() }, lockedGroups);
    });
    publishDeliveries(context, notices);
  }
}
