import { sql } from 'drizzle-orm';

import type { GroupChange } from './changeGroup';
import { currentGroupSnapshot } from './currentGroupSnapshot';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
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
  await updateMemberCounts(change.transaction, [change.group.conversationId]);
}

/** The history of `userIds` in each group ends with its latest message, so insert the notices first. */
export async function endMemberships(
  transaction: Database,
  conversationIds: string[],
  userIds: string[],
): Promise<void> {
  // `materialized` builds a snapshot once for each group, instead of once for each member.
  await transaction.execute(sql`
    with group_state as materialized (
      select id, last_seq, change_version, ${currentGroupSnapshot} as snapshot
      from groups join conversations on id = conversation_id
      where ${matchAnyId(groups.conversationId, conversationIds)}
    )
    update memberships set
      history_end_seq = group_state.last_seq,
      last_change_version = group_state.change_version,
      history_version = history_version + 1,
      group_snapshot = group_state.snapshot
    from group_state
    where ${matchCurrentMembers(sql`group_state.id`)} and ${matchAnyId(memberships.userId, userIds)}
  `);
  await updateMemberCounts(transaction, conversationIds);
}

async function updateMemberCounts(transaction: Database, conversationIds: string[]): Promise<void> {
  await transaction
    .update(groups)
    .set({ memberCount: transaction.$count(memberships, matchCurrentMembers(groups.conversationId)) })
    .where(matchAnyId(groups.conversationId, conversationIds));
}
