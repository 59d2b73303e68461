import type { Conversation } from '@tern/protocol';
import { desc, eq, sql, type SQL } from 'drizzle-orm';

import { canMemberSend, isMessageVisible } from './conversationAccess';
import { peerReadSeq } from './peerReadSeq';
import { definePreparedStatement, type PreparedStatement } from '../../database/definePreparedStatement';
import { users } from '../../database/schema/accounts';
import { conversations, memberships } from '../../database/schema/conversations';
import { hiddenMessages, messages } from '../../database/schema/messages';
import { groupSummaryJson, serializeGroupSummary } from '../groups/groupSummary';
import { messageJson } from '../messages/messageJson';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

const lastSeq = sql<number>`coalesce(${memberships.historyEndSeq}, ${conversations.lastSeq})`;

// An ex-member's version follows only the messages up to their leaving, so that it reveals no later activity.
const changeVersion = sql<number>`coalesce(${memberships.lastChangeVersion}, ${conversations.changeVersion})`;

export const unreadCount = sql<number>`${lastSeq} - ${memberships.lastReadSeq} - (
  select count(*)::int from ${hiddenMessages}
  where ${hiddenMessages.userId} = ${memberships.userId}
    and ${hiddenMessages.conversationId} = ${conversations.id}
    and ${hiddenMessages.seq} > ${memberships.lastReadSeq}
)`;

const lastMessage = sql<Conversation['lastMessage']>`(
  select ${messageJson} from ${messages} where ${isMessageVisible} order by ${desc(messages.seq)} limit 1
)`;

/** The query returns one member's view for each `memberships` row that matches `filter`. */
export function defineConversationQuery(name: string, filter: SQL | undefined): PreparedStatement<Conversation[]> {
  const selectRows = definePreparedStatement(name, (database) =>
    database
      .select({
        id: conversations.id,
        type: conversations.type,
        createdAt: conversations.createdAt,
        peer: profileColumns,
        group: groupSummaryJson,
        canSend: canMemberSend,
        lastSeq,
        changeVersion,
        historyVersion: memberships.historyVersion,
        lastReadSeq: memberships.lastReadSeq,
        peerReadSeq,
        unreadCount,
        lastMessage,
        mode: memberships.mode,
        isHidden: memberships.isHidden,
        isPinned: memberships.isPinned,
        isMarkedUnread: memberships.isMarkedUnread,
        autoTranslates: memberships.autoTranslates,
        lastClearedMessageAt: memberships.lastClearedMessageAt,
      })
      .from(memberships)
      .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
      .leftJoin(users, eq(users.id, memberships.peerId))
      .where(filter),
  );

  return async (database, values) =>
    (await selectRows(database, values)).map((row) => ({
      ...row,
      createdAt: row.createdAt.getTime(),
      lastClearedMessageAt: row.lastClearedMessageAt?.getTime() ?? null,
      peer: row.peer && serializeProfile(row.peer),
      group: row.group && serializeGroupSummary(row.group),
    }));
}
