import { MESSAGE_KINDS, type MessageDetails, type Reaction } from '@tern/protocol';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';
import { attachments } from './attachments';
import { conversations } from './conversations';

/** True for every message with a web link. A query must repeat it to use the partial index. */
export const containsLinkPrefix = sql`body ~* 'https?://|www[.]'`;

/** True for every message with a mention. A query must repeat it to use the partial index. */
export const hasMention = sql`kind = 'richtext' and body like '%tern://users/%'`;

export const messages = pgTable(
  'messages',
  {
    id: uuid().notNull().unique(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    seq: integer().notNull(),
    changeVersion: integer().notNull(),
    senderId: uuid().notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    body: text(),
    attachmentId: uuid().references(() => attachments.id),
    details: jsonb().$type<MessageDetails>(),
    reactions: jsonb().$type<Reaction[]>(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    editedAt: timestamp(TIMESTAMP_OPTIONS),
    recalledAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    index().on(table.conversationId, table.changeVersion),
    index('messages_mentions_index').on(table.conversationId, table.seq).where(hasMention),
    index().on(table.attachmentId).where(isNotNull(table.attachmentId)),
    index('messages_media_index').on(table.conversationId, table.kind, table.seq).where(isNotNull(table.attachmentId)),
    index('messages_links_index').on(table.conversationId, table.seq).where(containsLinkPrefix),
  ],
);
export type MessageRow = typeof messages.$inferSelect;

/** Messages that one member does not see, although they are inside that member's history. */
export const hiddenMessages = pgTable(
  'hidden_messages',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    seq: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId, table.seq] })],
);
