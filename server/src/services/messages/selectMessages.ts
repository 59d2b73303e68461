import type { HistoryPage, Message } from '@tern/protocol';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import { messageJson } from './messageJson';
import type { Database } from '../../database/connectDatabase';
import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import {
  createNotMemberError,
  isMessageVisible,
  matchMembership,
  type MembershipKey,
} from '../conversations/conversationAccess';

interface MessageQuery {
  /** A condition on `messages`. */
  filter?: SQL;
  /** Keeps only this many matches: the newest, or with `keepsOldest` the oldest. */
  limit?: number;
  keepsOldest?: boolean;
}

/** Returns the matching messages that the member may see, oldest first. Throws `not_found` for a non-member. */
export async function selectVisibleMessages(
  database: Database,
  key: MembershipKey,
  { filter, limit, keepsOldest = false }: MessageQuery,
): Promise<Message[]> {
  const { rows } = await database.execute<{ matches: Message[] }>(sql`
    select array_to_json(array(
      select ${messageJson} from ${messages}
      where ${and(isMessageVisible, filter)}
      order by ${keepsOldest ? messages.seq : desc(messages.seq)}
      limit ${limit ?? null}
    )) as matches
    from ${memberships} where ${matchMembership(key)}
  `);
  if (!rows[0]) {
    throw createNotMemberError(key);
  }
  return keepsOldest ? rows[0].matches : rows[0].matches.toReversed();
}

/** Null if the message does not exist or the member may not see it. */
export async function findVisibleMessage(database: Database, key: MembershipKey, seq: number): Promise<Message | null> {
  const [message = null] = await selectVisibleMessages(database, key, { filter: eq(messages.seq, seq) });
  return message;
}

export async function selectChangedMessages(
  database: Database,
  key: MembershipKey,
  afterVersion: number,
): Promise<Message[]> {
  return selectVisibleMessages(database, key, { filter: gt(messages.changeVersion, afterVersion) });
}

export async function selectMessagePage(
  database: Database,
  key: MembershipKey,
  { filter, pageSize }: { filter?: SQL; pageSize: number },
): Promise<HistoryPage> {
  const matches = await selectVisibleMessages(database, key, { filter, limit: pageSize + 1 });
  return { messages: matches.slice(-pageSize), hasOlderMessages: matches.length > pageSize };
}
