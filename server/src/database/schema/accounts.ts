import { DEVICE_PLATFORMS } from '@tern/protocol';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { attachments } from './attachments';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    numericId: integer().notNull().unique('users_numeric_id_unique'),
    displayName: text().notNull(),
    avatarId: uuid().references((): AnyPgColumn => attachments.id),
    coverId: uuid().references((): AnyPgColumn => attachments.id),
    email: text().unique(),
    /** A keyed HMAC of the phone number's SHA-256 digest. */
    phoneHmac: text().unique('users_phone_hmac_unique'),
    passwordHash: text().notNull(),
    discoverableByPhone: boolean().notNull().default(false),
    sharesLastSeen: boolean().notNull().default(true),
    sharesReadReceipts: boolean().notNull().default(true),
    showsNotifications: boolean().notNull().default(true),
    showsNotificationPreviews: boolean().notNull().default(true),
    playsNotificationSound: boolean().notNull().default(true),
    preferredLanguage: text().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    index().on(table.avatarId).where(isNotNull(table.avatarId)),
    index().on(table.coverId).where(isNotNull(table.coverId)),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    isTablet: boolean().notNull().default(false),
    /** Null once the device is signed out. A device is active while it has a token. */
    tokenHash: text().unique('devices_token_hash_unique'),
    lastSeenAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** The socket on which the app reported being in the foreground; null while the device is offline. */
    onlineSocketId: text(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.onlineSocketId).where(isNotNull(table.onlineSocketId))],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  addressHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
