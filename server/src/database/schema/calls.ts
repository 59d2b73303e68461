import { CALL_MEDIA, CALL_OUTCOMES, CALL_STATUSES, PARTICIPANT_STATUSES } from '@tern/protocol';
import { isNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';
import { conversations } from './conversations';

export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    /** The seq of the call's only message. */
    messageSeq: integer().notNull(),
    isGroup: boolean().notNull(),
    callerId: uuid()
      .notNull()
      .references(() => users.id),
    media: text({ enum: CALL_MEDIA }).notNull(),
    status: text({ enum: CALL_STATUSES }).notNull().default('ringing'),
    outcome: text({ enum: CALL_OUTCOMES }),
    version: integer().notNull().default(0),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    startedAt: timestamp(TIMESTAMP_OPTIONS),
    endedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    index().on(table.conversationId),
    uniqueIndex('calls_one_live_per_conversation').on(table.conversationId).where(isNull(table.endedAt)),
  ],
);
export type CallRow = typeof calls.$inferSelect;

export const callParticipants = pgTable(
  'call_participants',
  {
    callId: uuid()
      .notNull()
      .references(() => calls.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: PARTICIPANT_STATUSES }).notNull(),
    /** The callee has blocked the caller or muted the group: others see them ringing, but nothing rings. */
    isSilenced: boolean().notNull().default(false),
    /** The device that joined. */
    deviceId: uuid(),
    peerId: integer().notNull().default(0),
    isMuted: boolean().notNull().default(false),
    isCameraOn: boolean().notNull().default(false),
    pingedAt: timestamp(TIMESTAMP_OPTIONS),
    isPingPending: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.callId, table.userId] }),
    uniqueIndex('call_participants_one_call_per_user')
      .on(table.userId)
      .where(sql`${table.status} in ('ringing', 'joined') and not ${table.isSilenced}`),
  ],
);
export type ParticipantRow = typeof callParticipants.$inferSelect;
export type NewParticipant = typeof callParticipants.$inferInsert;
