import type { Message } from '@tern/protocol';

import type { SqliteConnection } from '@/adapters/Sqlite';

/** Where a row exists, the higher `changeVersion` wins. */
export async function upsertMessages(connection: SqliteConnection, messages: Message[]): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  await connection.runStatement(
    `INSERT INTO messages (conversation_id, seq, change_version, data)
     SELECT value ->> 'conversationId', value ->> 'seq', value ->> 'changeVersion', value FROM json_each(?) WHERE true
     ON CONFLICT (conversation_id, seq) DO UPDATE SET change_version = excluded.change_version, data = excluded.data
     WHERE excluded.change_version > messages.change_version`,
    [JSON.stringify(messages)],
  );
}

export async function deleteConversationMessages(connection: SqliteConnection, conversationId: string): Promise<void> {
  await connection.runStatement('DELETE FROM messages WHERE conversation_id = ?', [conversationId]);
}

interface CachedPageQuery {
  conversationId: string;
  beforeSeq: number;
  limit: number;
}

/** Returns the newest `limit` cached messages below `beforeSeq`, oldest first. */
export async function selectCachedMessages(
  connection: SqliteConnection,
  { conversationId, beforeSeq, limit }: CachedPageQuery,
): Promise<Message[]> {
  const rows = await connection.selectRows<{ data: string }>(
    'SELECT data FROM messages WHERE conversation_id = ? AND seq < ? ORDER BY seq DESC LIMIT ?',
    [conversationId, beforeSeq, limit],
  );
  return rows.map((row) => JSON.parse(row.data) as Message).reverse();
}
