import type { DeviceTransferFailureReason } from '@tern/protocol';
import { and, inArray, not, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { attachments } from '../../database/schema/attachments';
import { deviceTransfers } from '../../database/schema/deviceTransfers';
import { isAttachmentReferenced } from '../attachments/attachmentReferences';
import { deleteAttachmentRows } from '../attachments/deleteAttachments';

interface Failure {
  failureReason: DeviceTransferFailureReason;
  failedAtBytes?: number;
}

/** Fails the pending transfers that match `filter`, and deletes their files. Returns the ids of their users. */
export async function failPendingTransfers(
  transaction: Database,
  filter: SQL,
  { failureReason, failedAtBytes = 0 }: Failure,
): Promise<string[]> {
  const transfers = await transaction
    .select()
    .from(deviceTransfers)
    .where(and(filter, inArray(deviceTransfers.status, ['uploading', 'queued'])))
    .orderBy(deviceTransfers.id)
    .for('update');
  if (transfers.length === 0) {
    return [];
  }

  const transferIds = transfers.map((transfer) => transfer.id);
  await transaction
    .update(deviceTransfers)
    .set({ status: 'failed', failureReason, failedAtBytes, attachmentId: null })
    .where(matchAnyId(deviceTransfers.id, transferIds));

  // Deleted rather than released, so that an immediate retry can upload under the same id.
  const attachmentIds = compact(transfers.map((transfer) => transfer.attachmentId));
  await deleteAttachmentRows(transaction, and(matchAnyId(attachments.id, attachmentIds), not(isAttachmentReferenced)));
  return transfers.map((transfer) => transfer.userId);
}
