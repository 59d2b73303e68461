import { isNotNull } from 'drizzle-orm';
import { bigserial, index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { conversations } from './conversations';

/** The searchable text of consecutive messages. Line n of `texts` and `fileNames` belongs to seq `firstSeq + n`. */
export const searchSegments = pgTable(
  'search_segments',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    firstSeq: integer().notNull(),
    lastSeq: integer().notNull(),
    oldestMessageAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    newestMessageAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** Null when none of the messages is a file. */
    fileNames: text(),
    texts: text().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.firstSeq),
    index().on(table.conversationId, table.newestMessageAt),
    index().on(table.conversationId).where(isNotNull(table.fileNames)),
  ],
);
export type NewSearchSegment = typeof searchSegments.$inferInsert;
