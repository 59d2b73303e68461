import { getTranslationSearchText, type Translation } from '@tern/protocol';

import type { SqliteConnection } from '@/adapters/Sqlite';

import type { DisplayedMessage } from './outbox';

// Triggers in the migration delete a translation when its message is deleted or its body changes.

export interface CachedTranslation extends Translation {
  messageId: string;
  targetLanguage: string;
  /** The translation applies only while the message has this body. */
  sourceBody: string;
  /** `automatic` shows only while the conversation auto-translates. The other two are the user's choice. */
  visibility: 'shown' | 'hidden' | 'automatic';
}

/** Stores nothing unless the message is cached with the body that was translated. */
export async function saveTranslation(
  connection: SqliteConnection,
  message: DisplayedMessage,
  translation: CachedTranslation,
): Promise<void> {
  await connection.runStatement(
    `INSERT OR REPLACE INTO translations (conversation_id, seq, target_language, search_text, data)
     SELECT conversation_id, seq, ?, ?, ? FROM messages WHERE conversation_id = ? AND seq = ? AND data ->> 'body' = ?`,
    [
      translation.targetLanguage,
      getTranslationSearchText(message, translation),
      JSON.stringify(translation),
      message.conversationId,
      message.seq ?? null,
      translation.sourceBody,
    ],
  );
}

export async function selectTranslations(
  connection: SqliteConnection,
  conversationId: string,
): Promise<CachedTranslation[]> {
  const rows = await connection.selectRows<{ data: string }>(
    'SELECT data FROM translations WHERE conversation_id = ?',
    [conversationId],
  );
  return rows.map((row) => JSON.parse(row.data) as CachedTranslation);
}
