import type { Message } from '@tern/protocol';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { messages } from '../../database/schema/messages';

function toEpochMilliseconds(column: SQLWrapper): SQL {
  return sql`(extract(epoch from ${column}) * 1000)::bigint`;
}

/** The query's `messages` row as a protocol Message. One JSON value parses faster than a row of typed columns. */
export const messageJson = sql<Message>`json_strip_nulls(json_build_object(
  'id', ${messages.id},
  'conversationId', ${messages.conversationId},
  'seq', ${messages.seq},
  'changeVersion', ${messages.changeVersion},
  'senderId', ${messages.senderId},
  'kind', ${messages.kind},
  'body', ${messages.body},
  'details', ${messages.details},
  'reactions', ${messages.reactions},
  'createdAt', ${toEpochMilliseconds(messages.createdAt)},
  'editedAt', ${toEpochMilliseconds(messages.editedAt)},
  'recalledAt', ${toEpochMilliseconds(messages.recalledAt)}
))`;
