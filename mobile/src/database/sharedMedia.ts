import type { Message, SharedMediaQuery, SharedMediaType } from '@tern/protocol';

import type { SqliteConnection } from '@/adapters/Sqlite';

const CONDITION_BY_TYPE: Record<SharedMediaType, string> = {
  photos: "attachment_id IS NOT NULL AND data ->> 'kind' = 'photo'",
  files: "attachment_id IS NOT NULL AND data ->> 'kind' = 'file'",
  links: "(data ->> 'body' LIKE '%http%://%' OR data ->> 'body' LIKE '%www.%')",
};

/** Returns the newest `limit` cached messages of the type, oldest first. */
export async function selectCachedSharedMedia(
  connection: SqliteConnection,
  conversationId: string,
  { type, beforeSeq = Number.MAX_SAFE_INTEGER, limit }: SharedMediaQuery & { limit: number },
): Promise<Message[]> {
  const rows = await connection.selectRows<{ data: string }>(
    `SELECT data FROM messages WHERE conversation_id = ? AND seq < ? AND ${CONDITION_BY_TYPE[type]}
     ORDER BY seq DESC LIMIT ?`,
    [conversationId, beforeSeq, limit],
  );
  return rows.map((row) => JSON.parse(row.data) as Message).reverse();
}
