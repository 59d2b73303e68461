import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { attachments } from '../../database/schema/attachments';

/** Call it in the transaction that removes a reference. The next worker run deletes each file that has no other one. */
export async function releaseAttachments(transaction: Database, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length > 0) {
    await transaction
      .update(attachments)
      .set({ status: 'released', expiresAt: new Date(0) })
      .where(matchAnyId(attachments.id, attachmentIds));
  }
}
