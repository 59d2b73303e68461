import { sql } from 'drizzle-orm';

import { memberships } from '../../database/schema/conversations';

/** The fields of a protocol Conversation that hold the settings in the query's `memberships` row. */
export const settingsColumns = {
  isPinned: memberships.isPinned,
  isMarkedUnread: memberships.isMarkedUnread,
  autoTranslates: memberships.autoTranslates,
  lastClearedMessageAt: sql<number | null>`(extract(epoch from ${memberships.lastClearedMessageAt}) * 1000)::float8`,
};
