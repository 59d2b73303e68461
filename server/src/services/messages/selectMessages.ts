import type { HistoryPage, Message } from '@tern/protocol';
import { and, desc, gt, sql, type SQL } from 'drizzle-orm';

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
  /** Keeps only this many of the newest matches. */
  limit?: number;
}

/** Returns the matching messages that the member may see, oldest first. Throws `not_found` for a non-member. */
export async function selectVisibleMessages(
  database: Database,
  key: MembershipKey,
  { filter, limit }: MessageQuery,
): Promise<Message[]> {
  const { rows } = await database.execute<{ newestFirst: Message[] }>(sql`
    select array_to_json(array(
      select ${messageJson} from ${messages}
      where ${and(isMessageVisible, filter)}
      order by ${desc(messages.seq)}
      limit ${limit ?? null}
    )) as "newestFirst"
    from ${memberships} where ${matchMembership(key)}
  `);
  if (!rows[0]) {
    throw createNotMemberError(key);
  }
  return rows[0].newestFirst.toReversed();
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
