import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { users } from '../../database/schema/accounts';
import { attachments } from '../../database/schema/attachments';
import { memberships } from '../../database/schema/conversations';
import { deviceTransfers } from '../../database/schema/deviceTransfers';
import { messages } from '../../database/schema/messages';
import { momentPhotos } from '../../database/schema/moments';
import { isMessageVisible } from '../conversations/conversationAccess';
import { matchVisibleMomentPhoto } from '../moments/momentAccess';

export interface AttachmentReference {
  /** An indexed foreign key to `attachments.id`. Code that clears it or deletes its row calls `releaseAttachments`. */
  column: PgColumn;
  /** Whether the user may see the row of the column's table, and therefore read the file. */
  matchReader: (userId: string) => SQL;
}

function matchEveryUser(): SQL {
  return sql`true`;
}

function matchMessageViewer(userId: string): SQL {
  return sql`exists (select from ${memberships} where ${and(eq(memberships.userId, userId), isMessageVisible)})`;
}

/** Forwarding a file gives it a new audience, and keeps it after its original is deleted. */
export type AttachmentUse = 'read' | 'forward';

const FORWARDABLE_REFERENCES: AttachmentReference[] = [
  { column: messages.attachmentId, matchReader: matchMessageViewer },
  { column: deviceTransfers.attachmentId, matchReader: (userId) => eq(deviceTransfers.userId, userId) },
];

/** Everything that keeps a file on the server and grants access to it. */
const ATTACHMENT_REFERENCES: AttachmentReference[] = [
  { column: users.avatarId, matchReader: matchEveryUser },
  { column: users.coverId, matchReader: matchEveryUser },
  { column: momentPhotos.attachmentId, matchReader: matchVisibleMomentPhoto },
  ...FORWARDABLE_REFERENCES,
];

function matchAnyReference(
  references: AttachmentReference[],
  getCondition: (reference: AttachmentReference) => SQL,
): SQL {
  const subqueries = references.map(
    (reference) => sql`exists (
      select from ${reference.column.table} where ${eq(reference.column, attachments.id)} and (${getCondition(reference)})
    )`,
  );
  return sql`(${sql.join(subqueries, sql` or `)})`;
}

/** Whether anything refers to the query's `attachments` row. */
export const isAttachmentReferenced = matchAnyReference(ATTACHMENT_REFERENCES, matchEveryUser);

/** Whether something that the user may see refers to the query's `attachments` row. */
export function matchVisibleReference(userId: string, use: AttachmentUse): SQL {
  const references = use === 'forward' ? FORWARDABLE_REFERENCES : ATTACHMENT_REFERENCES;
  return matchAnyReference(references, (reference) => reference.matchReader(userId));
}
