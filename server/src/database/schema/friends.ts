import { FRIEND_REQUEST_STATUSES } from '@tern/protocol';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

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
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.friendId] })],
);
