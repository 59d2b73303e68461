import { getSearchFields, type Message, type MessageReference } from '@tern/protocol';

import type { SqliteConnection } from '@/adapters/Sqlite';

/** Where a row exists, the higher `changeVersion` wins. */
export async function upsertMessages(connection: SqliteConnection, messages: Message[]): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  await connection.runStatement(
    `INSERT INTO messages (conversation_id, seq, change_version, search_text, search_file_name, data)
     SELECT value ->> '$.message.conversationId', value ->> '$.message.seq', value ->> '$.message.changeVersion',
       value ->> 'text', value ->> 'fileName', value ->> 'message'
     FROM json_each(?) WHERE true
     ON CONFLICT (conversation_id, seq) DO UPDATE SET change_version = excluded.change_version,
       search_text = excluded.search_text, search_file_name = excluded.search_file_name, data = excluded.data
     WHERE excluded.change_version > messages.change_version`,
    [JSON.stringify(messages.map((message) => ({ message, ...getSearchFields(message) })))],
  );
}

export async function deleteConversationMessages(connection: SqliteConnection, conversationId: string): Promise<void> {
  await connection.runStatement('DELETE FROM messages WHERE conversation_id = ?', [conversationId]);
}

export async function deleteMessages(
  connection: SqliteConnection,
  conversationId: string,
  seqs: number[],
): Promise<void> {
  if (seqs.length > 0) {
    await connection.runStatement(
      'DELETE FROM messages WHERE conversation_id = ? AND seq IN (SELECT value FROM json_each(?))',
      [conversationId, JSON.stringify(seqs)],
    );
  }
}

export async function selectCachedMessage(
  connection: SqliteConnection,
  { conversationId, seq }: MessageReference,
): Promise<Message | null> {
  const [row] = await connection.selectRows<{ data: string }>(
    'SELECT data FROM messages WHERE conversation_id = ? AND seq = ?',
    [conversationId, seq],
  );
  return row ? (JSON.parse(row.data) as Message) : null;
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

/** Returns the oldest `limit` cached messages above `afterSeq`, oldest first. */
export async function selectLaterCachedMessages(
  connection: SqliteConnection,
  { conversationId, afterSeq, limit }: { conversationId: string; afterSeq: number; limit: number },
): Promise<Message[]> {
  const rows = await connection.selectRows<{ data: string }>(
    'SELECT data FROM messages WHERE conversation_id = ? AND seq > ? ORDER BY seq LIMIT ?',
    [conversationId, afterSeq, limit],
  );
  return rows.map((row) => JSON.parse(row.data) as Message);
}
