import { CONVERSATION_TYPES, MEMBERSHIP_MODES } from '@tern/protocol';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';

export const conversations = pgTable('conversations', {
  id: uuid().primaryKey().defaultRandom(),
  type: text({ enum: CONVERSATION_TYPES }).notNull(),
  /** The sorted member ids of a conversation whose members never change, which keeps it unique. */
  memberKey: text().unique('conversations_member_key_unique'),
  lastSeq: integer().notNull().default(0),
  changeVersion: integer().notNull().default(0),
  /** Raised by `lockConversation`, so that a statement that waited for the lock can detect its outdated snapshot. */
  lockVersion: integer().notNull().default(0),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
export type ConversationRow = typeof conversations.$inferSelect;

export const memberships = pgTable(
  'memberships',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The other member of a direct conversation. */
    peerId: uuid().references(() => users.id),
    mode: text({ enum: MEMBERSHIP_MODES }).notNull().default('notify'),
    lastReadSeq: integer().notNull().default(0),
    /** The member sees seqs above this one, which is set by joining and by clearing the history. */
    historyStartSeq: integer().notNull().default(0),
    /** The last seq that an ex-member sees; null for a current member. */
    historyEndSeq: integer(),
    /** The highest `changeVersion` of the messages up to `historyEndSeq`; null for a current member. */
    lastChangeVersion: integer(),
    historyVersion: integer().notNull().default(0),
    isHidden: boolean().notNull().default(false),
    isPinned: boolean().notNull().default(false),
    isMarkedUnread: boolean().notNull().default(false),
    autoTranslates: boolean().notNull().default(false),
    lastClearedMessageAt: timestamp(TIMESTAMP_OPTIONS),
    joinedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** The conversation's last seq when the member joined. */
    joinSeq: integer().notNull().default(0),
    /** Orders the members who joined a group together; null in other conversations. */
    joinIndex: integer(),
    /** The group as an ex-member last saw it. */
    groupSnapshot: jsonb().$type<{ name: string; memberCount: number; earliestMemberIds: string[] }>(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
    index('memberships_join_order_index')
      .on(table.conversationId, table.joinSeq, table.joinIndex)
      .where(isNotNull(table.joinIndex)),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
