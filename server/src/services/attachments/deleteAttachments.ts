import { eq, type SQL } from 'drizzle-orm';

import { listStorageKeys } from './storageKeys';
import type { Database } from '../../database/connectDatabase';
import { attachments, fileDeletions } from '../../database/schema/attachments';
import type { ServiceContext } from '../context';

/** Deletes the matching rows, records that their bytes must follow, and returns their storage keys. */
export async function deleteAttachmentRows(transaction: Database, condition: SQL | undefined): Promise<string[]> {
  const deletions = await transaction
    .delete(attachments)
    .where(condition)
    .returning({ storageKey: attachments.storageKey });
  if (deletions.length > 0) {
    await transaction.insert(fileDeletions).values(deletions);
  }
  return deletions.map((deletion) => deletion.storageKey);
}

/** Completes a deletion that `deleteAttachmentRows` has recorded. */
export async function deleteAttachmentBytes(
  { database, fileStorage }: ServiceContext,
  storageKey: string,
): Promise<void> {
  await Promise.all(listStorageKeys(storageKey).map((key) => fileStorage.deleteFile(key)));
  await database.delete(fileDeletions).where(eq(fileDeletions.storageKey, storageKey));
}
