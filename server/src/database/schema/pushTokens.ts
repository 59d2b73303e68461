import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { devices } from './accounts';

export const pushTokens = pgTable('push_tokens', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  language: text().notNull(),
});
