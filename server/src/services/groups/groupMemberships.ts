import { and, eq, sql } from 'drizzle-orm';

import { updateGroupRow, type GroupChange } from './changeGroup';
import { buildCurrentSnapshotQuery } from './currentGroupSnapshot';
import { matchAnyId } from '../../database/columns';
import { requireRow } from '../../database/requireRow';
import { conversations, memberships } from '../../database/schema/conversations';
import { matchCurrentMembers } from '../conversations/conversationAccess';

/** The history of `userIds` starts with the next message, also for those who were members before. */
export async function startMemberships(change: GroupChange, userIds: string[]): Promise<void> {
  const { conversationId } = change.group;
  const lastSeq = await getLastSeq(change);
  const values = { joinSeq: lastSeq, historyStartSeq: lastSeq, lastReadSeq: lastSeq, joinedAt: change.now };
  await change.transaction
    .insert(memberships)
    .values(userIds.map((userId, joinIndex) => ({ ...values, conversationId, userId, joinIndex })))
    .onConflictDoUpdate({
      target: [memberships.conversationId, memberships.userId],
      set: {
        ...values,
        joinIndex: sql`excluded.join_index`,
        historyEndSeq: null,
        historyVersion: sql`${memberships.historyVersion} + 1`,
        groupSnapshot: null,
        isHidden: false,
      },
    });
  await updateMemberCount(change);
}

/** The history of `userIds` ends with the latest message, so insert the notice first. */
export async function endMemberships(change: GroupChange, userIds: string[]): Promise<void> {
  const { conversationId } = change.group;
  await change.transaction
    .update(memberships)
    .set({
      historyEndSeq: await getLastSeq(change),
      historyVersion: sql`${memberships.historyVersion} + 1`,
      groupSnapshot: buildCurrentSnapshotQuery(conversationId),
    })
    .where(and(matchCurrentMembers(conversationId), matchAnyId(memberships.userId, userIds)));
  await updateMemberCount(change);
}

async function getLastSeq({ transaction, group }: GroupChange): Promise<number> {
  const rows = await transaction.select().from(conversations).where(eq(conversations.id, group.conversationId));
  return requireRow(rows).lastSeq;
}

async function updateMemberCount(change: GroupChange): Promise<void> {
  const memberCount = await change.transaction.$count(memberships, matchCurrentMembers(change.group.conversationId));
  await updateGroupRow(change, { memberCount });
}
