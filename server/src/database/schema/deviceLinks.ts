import type { DeviceDescription } from '@tern/protocol';
import { jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { devices } from './accounts';

/** The request of a signed-out device to be signed in by QR code. */
export const deviceLinks = pgTable('device_links', {
  code: text().primaryKey(),
  secretHash: text().notNull(),
  device: jsonb().$type<DeviceDescription>().notNull(),
  approvingDeviceId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
