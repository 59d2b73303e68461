import { MOMENT_VISIBILITIES, type Translation } from '@tern/protocol';
import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns';
import { users } from './accounts';
import { attachments } from './attachments';

const authoredTextColumns = {
  id: uuid().primaryKey(),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  text: text().notNull(),
  /** A cache by target language. */
  translations: jsonb().$type<Record<string, Translation>>().notNull().default({}),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
};

export const moments = pgTable(
  'moments',
  {
    ...authoredTextColumns,
    visibility: text({ enum: MOMENT_VISIBILITIES }).notNull(),
    /** The id of a deleted category stays here, and matches nobody. */
    categoryIds: uuid().array().notNull(),
    /** A deleted post keeps an empty row, so that a late retry cannot create it again. */
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.authorId, table.createdAt, table.id)],
);
export type MomentRow = typeof moments.$inferSelect;

const momentId = uuid()
  .notNull()
  .references(() => moments.id, { onDelete: 'cascade' });

export const momentPhotos = pgTable(
  'moment_photos',
  {
    momentId,
    sortOrder: smallint().notNull(),
    attachmentId: uuid()
      .notNull()
      .references(() => attachments.id),
  },
  (table) => [primaryKey({ columns: [table.momentId, table.sortOrder] }), index().on(table.attachmentId)],
);

export const momentLikes = pgTable(
  'moment_likes',
  {
    momentId,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.momentId, table.userId] }), index().on(table.userId)],
);

export const momentComments = pgTable(
  'moment_comments',
  { ...authoredTextColumns, momentId, replyToUserId: uuid().references(() => users.id) },
  (table) => [index().on(table.momentId), index().on(table.authorId)],
);
export type MomentCommentRow = typeof momentComments.$inferSelect;

/** One row for each user who is told about a like or a comment. */
export const momentActivities = pgTable(
  'moment_activities',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: uuid()
      .notNull()
      .references(() => users.id),
    momentId,
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null for a like. */
    commentId: uuid().references(() => momentComments.id, { onDelete: 'cascade' }),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    index().on(table.recipientId, table.createdAt, table.id),
    index().on(table.momentId),
    index().on(table.actorId),
    index().on(table.commentId).where(isNotNull(table.commentId)),
  ],
);

export const momentReadPositions = pgTable('moment_read_positions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  feedReadAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  activityReadAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
