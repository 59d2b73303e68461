import type { DeviceTransferFailureReason } from '@tern/protocol';
import { sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { failPendingTransfers } from './failPendingTransfers';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { deviceTransfers } from '../../database/schema/deviceTransfers';
import { releaseAttachments } from '../attachments/releaseAttachments';

interface Removal {
  deviceIds: string[];
  /** Selects the transfers. The default is every transfer from or to `deviceIds`. */
  filter?: SQL;
  failureReason: DeviceTransferFailureReason;
}

/** Removes transfers from the lists of `deviceIds`. One that cannot finish without those devices fails. */
export async function removeDeviceTransfers(
  transaction: Database,
  { deviceIds, filter, failureReason }: Removal,
): Promise<void> {
  const { fromDeviceId, toDeviceId, status, removedByDeviceIds } = deviceTransfers;
  const isSource = matchAnyId(fromDeviceId, deviceIds);
  const isTarget = matchAnyId(toDeviceId, deviceIds);
  const isSelected = filter ?? sql`(${isSource} or ${isTarget})`;

  const cannotFinish = sql`${isSelected} and (${isTarget} or (${isSource} and ${status} = 'uploading'))`;
  await failPendingTransfers(transaction, cannotFinish, { failureReason });
  await transaction
    .update(deviceTransfers)
    .set({ removedByDeviceIds: sql`${removedByDeviceIds} || ${sql.param(deviceIds)}::uuid[]` })
    .where(isSelected);

  const deletedTransfers = await transaction
    .delete(deviceTransfers)
    .where(sql`${isSelected} and ${removedByDeviceIds} @> array[${fromDeviceId}, ${toDeviceId}]`)
    .returning({ attachmentId: deviceTransfers.attachmentId });
  await releaseAttachments(transaction, compact(deletedTransfers.map((transfer) => transfer.attachmentId)));
}
