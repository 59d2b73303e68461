import { sql } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { matchSharing } from '../users/privacyConditions';

/**
 * The highest read position that another member shares with the member in the query's `memberships` row, or null.
 * `offset 0` keeps the filter above the sort, so that a large group evaluates it once rather than for each member.
 */
export const peerReadSeq = sql<number | null>`(
  select least(reader.last_read_seq, ${memberships.historyEndSeq}) from (
    select peer.user_id, peer.last_read_seq from ${memberships} peer
    where peer.conversation_id = ${memberships.conversationId} and peer.user_id <> ${memberships.userId}
    order by peer.last_read_seq desc
    offset 0
  ) reader
  where (select ${matchSharing('sharesReadReceipts', sql`reader.user_id`, memberships.userId)})
  order by reader.last_read_seq desc
  limit 1
)`;
