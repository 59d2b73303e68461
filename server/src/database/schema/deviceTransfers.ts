import { DEVICE_TRANSFER_FAILURE_REASONS, DEVICE_TRANSFER_STATUSES, type Attachment } from '@tern/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { devices, users } from './accounts';
import { attachments } from './attachments';

export const deviceTransfers = pgTable(
  'device_transfers',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    fromDeviceId: uuid()
      .notNull()
      .references(() => devices.id),
    toDeviceId: uuid()
      .notNull()
      .references(() => devices.id),
    /** Describes the file also before its upload and after its deletion. */
    attachment: jsonb().$type<Attachment>().notNull(),
    /** Set while the server holds the file. */
    attachmentId: uuid().references(() => attachments.id),
    status: text({ enum: DEVICE_TRANSFER_STATUSES }).notNull(),
    failureReason: text({ enum: DEVICE_TRANSFER_FAILURE_REASONS }),
    failedAtBytes: integer().notNull().default(0),
    /** Each device removes a transfer from its own list only. The row is deleted when its source and target have. */
    removedByDeviceIds: uuid().array().notNull().default([]),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.fromDeviceId),
    index().on(table.toDeviceId),
    index().on(table.attachmentId),
    index()
      .on(table.expiresAt)
      .where(sql`status in ('uploading', 'queued')`),
  ],
);
export type DeviceTransferRow = typeof deviceTransfers.$inferSelect;
