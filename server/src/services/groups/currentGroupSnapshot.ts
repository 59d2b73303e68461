import { sql } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';

export const MAX_PREVIEW_MEMBER_COUNT = 4;

// One more than a preview shows, because the viewer may be among them.
const earliestMemberIds = sql`array(
  select member.user_id from ${memberships} member
  where member.conversation_id = ${groups.conversationId}
    and member.join_index is not null
    and member.history_end_seq is null
  order by member.join_seq, member.join_index
  limit ${MAX_PREVIEW_MEMBER_COUNT + 1}
)`;

/** The present state of the query's `groups` row, in the form of `memberships.groupSnapshot`. */
export const currentGroupSnapshot = sql`jsonb_build_object(
  'name', ${groups.name}, 'memberCount', ${groups.memberCount}, 'earliestMemberIds', ${earliestMemberIds}
)`;
