import { foreignKey, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { messages } from './messages';

/** A cache that all members of a conversation share. */
export const translations = pgTable(
  'translations',
  {
    conversationId: uuid().notNull(),
    seq: integer().notNull(),
    targetLanguage: text().notNull(),
    sourceLanguage: text().notNull(),
    /** Null when the message is already in the target language. */
    text: text(),
    /** `text` in the form that search compares. */
    searchText: text().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq, table.targetLanguage] }),
    foreignKey({
      name: 'translations_message_fk',
      columns: [table.conversationId, table.seq],
      foreignColumns: [messages.conversationId, messages.seq],
    }).onDelete('cascade'),
  ],
);
