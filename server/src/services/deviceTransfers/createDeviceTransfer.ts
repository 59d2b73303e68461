import { ApiError, assertUploadSize, type NewDeviceTransfer } from '@tern/protocol';

import { requireRow } from '../../database/requireRow';
import { deviceTransfers } from '../../database/schema/deviceTransfers';
import type { Caller, ServiceContext } from '../context';
import { getTransferExpiry } from './expireDeviceTransfers';
import { lockActiveDevice } from '../devices/activeDevices';

/** Lists the transfer on both devices before its upload starts. Returns its id. */
export async function createDeviceTransfer(
  { database, clock, events, rateLimiter }: ServiceContext,
  { userId, deviceId }: Caller,
  { toDeviceId, attachment }: NewDeviceTransfer,
): Promise<string> {
  if (toDeviceId === deviceId) {
    throw new ApiError('invalid_request', 'toDeviceId must differ from the device of the caller');
  }
  assertUploadSize(attachment);
  await rateLimiter.consumePoints('deviceTransfers', userId);

  const now = clock.now();
  const transfer = await database.transaction(async (transaction) => {
    await lockActiveDevice(transaction, { userId, deviceId: toDeviceId });
    return requireRow(
      await transaction
        .insert(deviceTransfers)
        .values({
          userId,
          fromDeviceId: deviceId,
          toDeviceId,
          attachment,
          status: 'uploading',
          createdAt: now,
          expiresAt: getTransferExpiry(now),
        })
        .returning(),
    );
  });

  events.publishToUsers([userId], 'device-transfers:changed');
  return transfer.id;
}
