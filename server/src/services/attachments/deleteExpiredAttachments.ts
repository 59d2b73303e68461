import { and, lte, not } from 'drizzle-orm';
import { shuffle } from 'es-toolkit';

import { isAttachmentReferenced } from './attachmentReferences';
import { deleteAttachmentBytes, deleteAttachmentRows } from './deleteAttachments';
import { matchAnyId } from '../../database/columns';
import { attachments, fileDeletions } from '../../database/schema/attachments';
import type { ServiceContext } from '../context';

const BATCH_SIZE = 5000;

/** Deletes abandoned uploads and files that nothing refers to. */
export async function deleteExpiredAttachments(context: ServiceContext): Promise<void> {
  const { database, clock } = context;
  await database.transaction(async (transaction) => {
    // The lock makes a concurrent new reference or release wait for this decision.
    const expiredRows = await transaction
      .select({ id: attachments.id })
      .from(attachments)
      .where(lte(attachments.expiresAt, clock.now()))
      .orderBy(attachments.expiresAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    const expiredIds = expiredRows.map((row) => row.id);
    const isExpired = matchAnyId(attachments.id, expiredIds);
    await deleteAttachmentRows(transaction, and(isExpired, not(isAttachmentReferenced)));
    await transaction.update(attachments).set({ expiresAt: null }).where(isExpired);
  });

  // A storage error ends the run. In a fixed order, one undeletable file would block all later ones in every run.
  for (const { storageKey } of shuffle(await database.select().from(fileDeletions).limit(BATCH_SIZE))) {
    await deleteAttachmentBytes(context, storageKey);
  }
}
