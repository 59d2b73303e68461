import { getMentionedUserIds, type GroupSummary, type Message } from '@tern/protocol';
import { desc, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { currentGroupSnapshot, MAX_PREVIEW_MEMBER_COUNT } from './currentGroupSnapshot';
import { users } from '../../database/schema/accounts';
import { conversations, memberships } from '../../database/schema/conversations';
import { groups } from '../../database/schema/groups';
import { hasMention, messages } from '../../database/schema/messages';
import { matchBlock } from '../blocks/blockConditions';
import { isMessageVisible } from '../conversations/conversationAccess';
import { messageJson } from '../messages/messageJson';
import { profileColumns, serializeProfile, type ProfileRow } from '../users/serializeProfile';

const MIN_PREVIEW_MEMBER_COUNT = 3;
const MAX_UNREAD_MENTION_COUNT = 100;

interface GroupSummaryRow extends Pick<GroupSummary, 'name' | 'status' | 'ownerId' | 'memberCount'> {
  viewerId: string;
  earliestMembers: ProfileRow[];
  mentionCandidates: Message[];
}

const status = sql`case
  when ${memberships.historyEndSeq} is null then 'active'
  when ${groups.dissolvedAt} is not null and ${memberships.historyEndSeq} = ${conversations.lastSeq} then 'dissolved'
  else 'left'
end`;

const profileJson = sql`json_build_object(${sql.join(
  Object.entries(profileColumns).map(([name, column]) => sql`${name}::text, ${column}`),
  sql`, `,
)})`;

const earliestMembers = sql`array(
  select (select ${profileJson} from ${users} where ${users.id} = member_id::uuid)
  from jsonb_array_elements_text(snapshot -> 'earliestMemberIds') member_id
)`;

const mentionCandidates = sql`array(
  select ${messageJson} from ${messages}
  where ${isMessageVisible}
    and ${messages.seq} > ${memberships.lastReadSeq}
    and ${hasMention}
    and ${messages.body} like '%tern://users/' || ${memberships.userId} || '%'
    and not ${matchBlock(memberships.userId, messages.senderId)}
  order by ${desc(messages.seq)}
  limit ${MAX_UNREAD_MENTION_COUNT}
)`;

/** The group of the query's `conversations` row as its `memberships` row sees it; null for other conversations. */
export const groupSummaryJson = sql<GroupSummaryRow | null>`case when ${conversations.type} = 'group' then (
  select json_build_object(
    'name', snapshot -> 'name',
    'memberCount', snapshot -> 'memberCount',
    'status', ${status},
    'ownerId', case when ${memberships.historyEndSeq} is null then ${groups.ownerId} end,
    'viewerId', ${memberships.userId},
    'earliestMembers', ${earliestMembers},
    'mentionCandidates', ${mentionCandidates}
  )
  from ${groups}, coalesce(${memberships.groupSnapshot}, ${currentGroupSnapshot}) snapshot
  where ${groups.conversationId} = ${conversations.id}
) end`;

export function serializeGroupSummary(row: GroupSummaryRow): GroupSummary {
  const [viewers, otherMembers] = partition(row.earliestMembers, (member) => member.id === row.viewerId);
  const members = otherMembers.length < MIN_PREVIEW_MEMBER_COUNT ? [...otherMembers, ...viewers] : otherMembers;
  // Only the parser can tell a mention from text that merely contains its URL.
  const mentions = row.mentionCandidates.filter((message) => getMentionedUserIds(message).includes(row.viewerId));
  return {
    name: row.name,
    status: row.status,
    ownerId: row.ownerId,
    memberCount: row.memberCount,
    previewMembers: members.slice(0, MAX_PREVIEW_MEMBER_COUNT).map(serializeProfile),
    unreadMentionSeqs: mentions.map((message) => message.seq).toReversed(),
  };
}
