import type { SqliteConnection } from '@/adapters/Sqlite';

export interface ChatAttachment {
  conversationId: string;
  attachmentId: string;
}

export async function selectDatabaseSize(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.selectRows<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.sizeBytes ?? 0;
}

/** Returns the attachments of the cached messages, each once a conversation. */
export function selectChatAttachments(connection: SqliteConnection): Promise<ChatAttachment[]> {
  return connection.selectRows(
    `SELECT DISTINCT conversation_id AS conversationId, attachment_id AS attachmentId
     FROM messages WHERE attachment_id IS NOT NULL`,
  );
}
