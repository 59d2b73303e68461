import type { HistoryPage, Message } from '@tern/protocol';
import { and, asc, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import { messageJson } from './messageJson';
import type { Database } from '../../database/connectDatabase';
import { definePreparedStatement } from '../../database/definePreparedStatement';
import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import {
  createNotMemberError,
  isMessageVisible,
  isRequestedMembership,
  MAX_SEQ,
  type MembershipKey,
} from '../conversations/conversationAccess';

interface MessageQueryOptions {
  /** A subquery to read instead of the table, under the alias `messages`. */
  source?: SQL;
  /** A condition on `messages`. */
  filter?: SQL;
  /** Keeps only this many matches: the newest, or with `keepsOldest` the oldest. */
  limit?: number;
  keepsOldest?: boolean;
}

type MessageQuery = (
  database: Database,
  key: MembershipKey,
  filterValues: Record<string, number>,
) => Promise<Message[]>;
type MessagePageQuery = (database: Database, key: MembershipKey, beforeSeq?: number) => Promise<HistoryPage>;

/** The query returns the matches that the member may see, oldest first. It throws `not_found` for a non-member. */
export function defineMessageQuery(
  name: string,
  { source, filter, limit, keepsOldest }: MessageQueryOptions,
): MessageQuery {
  // The limit is a literal, because a cached plan cannot take a parameter's value into account.
  const matches = sql<Message[]>`array_to_json(array(
    select ${messageJson} from ${source ?? messages}
    where ${and(isMessageVisible, filter)}
    order by ${keepsOldest ? asc(messages.seq) : desc(messages.seq)}
    limit ${sql.raw(String(limit ?? 'all'))}
  ))`;
  const selectMatches = definePreparedStatement(name, (database) =>
    database.select({ matches }).from(memberships).where(isRequestedMembership),
  );

  return async (database, key, filterValues) => {
    const [row] = await selectMatches(database, { ...key, ...filterValues });
    if (!row) {
      throw createNotMemberError(key);
    }
    return keepsOldest ? row.matches : row.matches.toReversed();
  };
}

/** The query returns the last `pageSize` matches before `beforeSeq`, or the latest ones without it. */
export function defineMessagePageQuery(name: string, pageSize: number, filter?: SQL): MessagePageQuery {
  const selectMatches = defineMessageQuery(name, {
    filter: and(filter, lt(messages.seq, sql.placeholder('beforeSeq'))),
    limit: pageSize + 1,
  });

  return async (database, key, beforeSeq = MAX_SEQ) => {
    const matches = await selectMatches(database, key, { beforeSeq });
    return { messages: matches.slice(-pageSize), hasOlderMessages: matches.length > pageSize };
  };
}

const selectMessage = defineMessageQuery('select_message', { filter: eq(messages.seq, sql.placeholder('seq')) });

/** Null if the message does not exist or the member may not see it. */
export async function findVisibleMessage(database: Database, key: MembershipKey, seq: number): Promise<Message | null> {
  const [message = null] = await selectMessage(database, key, { seq });
  return message;
}
