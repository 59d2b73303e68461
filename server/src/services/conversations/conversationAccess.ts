import { ApiError } from '@tern/protocol';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { definePreparedStatement } from '../../database/definePreparedStatement';
import {
  conversations,
  memberships,
  type ConversationRow,
  type MembershipRow,
} from '../../database/schema/conversations';
import { friendships } from '../../database/schema/friends';
import { hiddenMessages, messages } from '../../database/schema/messages';

export const MAX_SEQ = 2 ** 31 - 1;

/** Whether the member in the query's `memberships` row may write to the conversation. */
export const canMemberSend = sql<boolean>`(
  ${memberships.historyEndSeq} is null
  and (${memberships.peerId} is null or exists (
    select from ${friendships}
    where ${friendships.ownerId} = ${memberships.userId} and ${friendships.friendId} = ${memberships.peerId}
  ))
)`;

/** Whether the member in the query's `memberships` row may see the query's `messages` row. */
export const isMessageVisible = sql<boolean>`(
  ${messages.conversationId} = ${memberships.conversationId}
  and ${messages.seq} > ${memberships.historyStartSeq}
  and ${messages.seq} <= coalesce(${memberships.historyEndSeq}, ${sql.raw(String(MAX_SEQ))})
  and not exists (
    select from ${hiddenMessages}
    where ${hiddenMessages.userId} = ${memberships.userId}
      and ${hiddenMessages.conversationId} = ${messages.conversationId}
      and ${hiddenMessages.seq} = ${messages.seq}
  )
)`;

export interface MembershipKey {
  conversationId: string;
  userId: string;
}

export interface ConversationAccess {
  conversation: ConversationRow;
  membership: MembershipRow;
  canSend: boolean;
}

export function matchMembership({ conversationId, userId }: Record<keyof MembershipKey, SQLWrapper | string>): SQL {
  return sql`(${memberships.conversationId} = ${conversationId} and ${memberships.userId} = ${userId})`;
}

/** For a prepared statement whose values include a MembershipKey. */
export const isRequestedMembership = matchMembership({
  conversationId: sql.placeholder('conversationId'),
  userId: sql.placeholder('userId'),
});

export function matchCurrentMembers(conversationId: SQLWrapper | string): SQL {
  return sql`(${memberships.conversationId} = ${conversationId} and ${memberships.historyEndSeq} is null)`;
}

/** A conversation that the user has never been in answers like one that does not exist. */
export function createNotMemberError({ conversationId, userId }: MembershipKey): ApiError {
  return new ApiError('not_found', `conversationId ${conversationId} does not exist for userId ${userId}`);
}

const selectAccess = definePreparedStatement('select_conversation_access', (database) =>
  database
    .select({ conversation: conversations, membership: memberships, canSend: canMemberSend })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(isRequestedMembership),
);

/** Throws `not_found` unless the user is a member or an ex-member. */
export async function requireConversationAccess(database: Database, key: MembershipKey): Promise<ConversationAccess> {
  const [access] = await selectAccess(database, { ...key });
  if (!access) {
    throw createNotMemberError(key);
  }
  return access;
}

export function assertCanSend({ conversation, canSend }: ConversationAccess): void {
  if (!canSend) {
    const code = conversation.type === 'direct' ? 'not_friends' : 'conversation_read_only';
    throw new ApiError(code, `conversationId ${conversation.id} is read-only for the caller`);
  }
}
