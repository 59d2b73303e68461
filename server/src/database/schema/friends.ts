import { FRIEND_REQUEST_STATUSES } from '@tern/protocol';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';

/** Holds the latest request for each direction of a pair. */
export const friendRequests = pgTable(
  'friend_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    toUserId: uuid()
      .notNull()
      .references(() => users.id),
    note: text().notNull(),
    status: text({ enum: FRIEND_REQUEST_STATUSES }).notNull(),
    /** Set by a block, and kept after unblocking. The sender still sees an ordinary request. */
    isHiddenFromRecipient: boolean().notNull().default(false),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.fromUserId, table.toUserId),
    index().on(table.toUserId),
    index()
      .on(table.createdAt)
      .where(sql`status = 'pending'`),
  ],
);
export type FriendRequestRow = typeof friendRequests.$inferSelect;

export const categories = pgTable(
  'categories',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

/** A friendship is two rows, one owned by each friend. */
export const friendships = pgTable(
  'friendships',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    friendId: uuid()
      .notNull()
      .references(() => users.id),
    /** One of the owner's categories, or null for the default Friends section. */
    categoryId: uuid().references(() => categories.id, { onDelete: 'set null' }),
    nickname: text(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.friendId] }),
    index().on(table.categoryId).where(isNotNull(table.categoryId)),
    index('friendships_nicknames_index').on(table.ownerId).where(isNotNull(table.nickname)),
  ],
);
