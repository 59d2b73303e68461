import { sql } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { matchSharing } from '../users/privacyConditions';

/**
 * The highest read position that another member shares with the member in the query's `memberships` row, or null.
 * The position that a member gets by joining does not count, since they never saw the messages before it.
 * `offset 0` keeps the filter above the sort, so that a large group evaluates it once rather than for each member.
 */
export const peerReadSeq = sql<number | null>`(
  select least(reader.read_seq, ${memberships.historyEndSeq}) from (
    select peer.user_id, case when peer.last_read_seq > peer.join_seq then peer.last_read_seq else 0 end as read_seq
    from ${memberships} peer
    where peer.conversation_id = ${memberships.conversationId} and peer.user_id <> ${memberships.userId}
    order by read_seq desc
    offset 0
  ) reader
  where (select ${matchSharing('sharesReadReceipts', sql`reader.user_id`, memberships.userId)})
  order by reader.read_seq desc
  limit 1
)`;
