import type { Message } from '@tern/protocol';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { messages } from '../../database/schema/messages';

function toEpochMilliseconds(column: SQLWrapper): SQL {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}

const messageFields = sql`
  select
    ${messages.id} as "id",
    ${messages.conversationId} as "conversationId",
    ${messages.seq} as "seq",
    ${messages.changeVersion} as "changeVersion",
    ${messages.senderId} as "senderId",
    ${messages.kind} as "kind",
    ${messages.body} as "body",
    ${messages.details} as "details",
    ${messages.reactions} as "reactions",
    ${toEpochMilliseconds(messages.createdAt)} as "createdAt",
    ${toEpochMilliseconds(messages.editedAt)} as "editedAt",
    ${toEpochMilliseconds(messages.recalledAt)} as "recalledAt"`;

/**
 * The query's `messages` row as a protocol Message. One JSON value parses faster than a row of typed columns, and
 * `row_to_json` is faster than `json_build_object`.
 */
export const messageJson = sql<Message>`(
  select json_strip_nulls(row_to_json(message_fields)) from (${messageFields}) message_fields
)`;
