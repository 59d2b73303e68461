import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';
import { conversations } from './conversations';

/** Changed only under `lockConversation`. */
export const groups = pgTable('groups', {
  conversationId: uuid()
    .primaryKey()
    .references(() => conversations.id),
  name: text().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  memberCount: integer().notNull().default(0),
  dissolvedAt: timestamp(TIMESTAMP_OPTIONS),
});
export type GroupRow = typeof groups.$inferSelect;
