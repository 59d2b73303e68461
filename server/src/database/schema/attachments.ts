import { ATTACHMENT_KINDS } from '@tern/protocol';
import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** The key in FileStorage. Unlike the id, no client chooses or sees it. */
    storageKey: uuid().notNull().defaultRandom(),
    /** `released` follows the removal of a reference. From then on the owner too needs a reference to read the file. */
    status: text({ enum: ['uploading', 'uploaded', 'released'] })
      .notNull()
      .default('uploading'),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    thumbnailSizeBytes: integer(),
    width: integer(),
    height: integer(),
    placeholder: text(),
    durationMs: integer(),
    waveform: smallint().array(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** When the worker deletes the file unless something refers to it. Null once it has found a reference. */
    expiresAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index().on(table.ownerId), index().on(table.expiresAt).where(isNotNull(table.expiresAt))],
);
export type AttachmentRow = typeof attachments.$inferSelect;

/** Storage keys of deleted attachments. A row stays until its bytes are gone, so a storage outage only delays that. */
export const fileDeletions = pgTable('file_deletions', { storageKey: uuid().primaryKey() });
