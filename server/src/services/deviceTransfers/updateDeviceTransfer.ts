import {
  ApiError,
  getTransferRole,
  type DeviceTransferRole,
  type DeviceTransferStatus,
  type DeviceTransferUpdate,
} from '@tern/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { deviceTransfers, type DeviceTransferRow } from '../../database/schema/deviceTransfers';
import { requireAttachmentAccess } from '../attachments/requireAttachmentAccess';
import { serializeAttachment } from '../attachments/serializeAttachment';
import type { Caller, ServiceContext } from '../context';
import { getTransferExpiry } from './expireDeviceTransfers';
import { failPendingTransfers } from './failPendingTransfers';
import { pushQueuedTransfer } from './pushQueuedTransfer';
import { lockListedTransfer } from './transferAccess';
import { lockActiveDevice } from '../devices/activeDevices';

/** For each role and each current status: the statuses that the device may set. */
const ALLOWED_STATUSES: Record<DeviceTransferRole, Record<DeviceTransferStatus, DeviceTransferStatus[]>> = {
  source: { uploading: ['queued', 'failed'], queued: ['failed'], delivered: [], failed: ['uploading'] },
  target: { uploading: ['failed'], queued: ['delivered', 'failed'], delivered: [], failed: [] },
  observer: { uploading: ['failed'], queued: ['failed'], delivered: [], failed: [] },
};

/** Setting the current status again changes nothing, so a request whose response was lost can be repeated. */
export async function updateDeviceTransfer(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { transferId, update }: { transferId: string; update: DeviceTransferUpdate },
): Promise<void> {
  const { database, clock, events } = context;
  const changedTransfer = await database.transaction(async (transaction) => {
    const transfer = await lockListedTransfer(transaction, { userId, deviceId }, transferId);
    if (update.status === transfer.status) {
      return null;
    }
    const role = getTransferRole(transfer, deviceId);
    if (!ALLOWED_STATUSES[role][transfer.status].includes(update.status)) {
      throw new ApiError('transfer_changed', `The ${role} cannot change status ${transfer.status} to ${update.status}`);
    }
    await writeStatus(transaction, { transfer, update, now: clock.now() });
    return transfer;
  });

  events.publishToUsers([userId], 'device-transfers:changed');
  if (changedTransfer && update.status === 'queued') {
    pushQueuedTransfer(context, changedTransfer);
  }
}

async function writeStatus(
  transaction: Database,
  { transfer, update, now }: { transfer: DeviceTransferRow; update: DeviceTransferUpdate; now: Date },
): Promise<void> {
  const { userId, toDeviceId } = transfer;
  const isTransfer = eq(deviceTransfers.id, transfer.id);

  async function updateRow(values: Partial<DeviceTransferRow>): Promise<void> {
    await transaction.update(deviceTransfers).set(values).where(isTransfer);
  }

  switch (update.status) {
    case 'uploading':
      await lockActiveDevice(transaction, { userId, deviceId: toDeviceId });
      return updateRow({
        status: 'uploading',
        failureReason: null,
        removedByDeviceIds: [],
        expiresAt: getTransferExpiry(now),
      });
    case 'queued': {
      const attachmentKey = { userId, attachmentId: transfer.attachment.id };
      const attachment = await requireAttachmentAccess(transaction, attachmentKey, 'forward');
      return updateRow({ status: 'queued', attachmentId: attachment.id, attachment: serializeAttachment(attachment) });
    }
    case 'delivered':
      return updateRow({ status: 'delivered' });
    case 'failed':
      await failPendingTransfers(transaction, isTransfer, update);
  }
}
