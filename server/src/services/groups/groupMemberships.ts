import { and, eq, sql } from 'drizzle-orm';

import { updateGroupRow, type GroupChange } from './changeGroup';
import { buildCurrentSnapshotQuery } from './currentGroupSnapshot';
import { matchAnyId } from '../../database/columns';
import { conversations, memberships } from '../../database/schema/conversations';
import { matchCurrentMembers } from '../conversations/conversationAccess';

/** The history of `userIds` starts with the next message, also for those who were members before. */
export async function startMemberships(change: GroupChange, userIds: string[]): Promise<void> {
  // Drizzle takes longer to build a `values` list of 500 rows than PostgreSQL takes to insert them.
  await change.transaction.execute(sql`
    insert into memberships (conversation_id, user_id, join_index, join_seq, history_start_seq, last_read_seq, joined_at)
    select id, user_id, join_index, last_seq, last_seq, last_seq, ${change.now}
    from conversations, unnest(${sql.param(userIds)}::uuid[]) with ordinality as invitee (user_id, join_index)
    where id = ${change.group.conversationId}
    on conflict (conversation_id, user_id) do update set
      join_index = excluded.join_index,
      join_seq = excluded.join_seq,
      history_start_seq = excluded.history_start_seq,
      last_read_seq = excluded.last_read_seq,
      joined_at = excluded.joined_at,
      history_version = memberships.history_version + 1,
      history_end_seq = null,
      last_change_version = null,
      group_snapshot = null,
      is_hidden = false
  `);
  await updateMemberCount(change);
}

/** The history of `userIds` ends with the latest message, so insert the notice first. */
export async function endMemberships(change: GroupChange, userIds: string[]): Promise<void> {
  const { conversationId } = change.group;
  await change.transaction
    .update(memberships)
    .set({
      historyEndSeq: conversations.lastSeq,
      lastChangeVersion: conversations.changeVersion,
      historyVersion: sql`${memberships.historyVersion} + 1`,
      groupSnapshot: buildCurrentSnapshotQuery(conversationId),
    })
    .from(conversations)
    .where(
      and(
        eq(conversations.id, conversationId),
        matchCurrentMembers(conversationId),
        matchAnyId(memberships.userId, userIds),
      ),
    );
  await updateMemberCount(change);
}

async function updateMemberCount(change: GroupChange): Promise<void> {
  const memberCount = await change.transaction.$count(memberships, matchCurrentMembers(change.group.conversationId));
  await updateGroupRow(change, { memberCount });
}
