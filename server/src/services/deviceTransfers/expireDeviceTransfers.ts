import { DEVICE_TRANSFER_LIFETIME_MS } from '@tern/protocol';
import { lte } from 'drizzle-orm';

import { deviceTransfers } from '../../database/schema/deviceTransfers';
import type { ServiceContext } from '../context';
import { failPendingTransfers } from './failPendingTransfers';

export function getTransferExpiry(startTime: Date): Date {
  return new Date(startTime.getTime() + DEVICE_TRANSFER_LIFETIME_MS);
}

export async function expireDeviceTransfers({ database, clock, events }: ServiceContext): Promise<void> {
  const userIds = await database.transaction((transaction) =>
    failPendingTransfers(transaction, lte(deviceTransfers.expiresAt, clock.now()), { failureReason: 'expired' }),
  );
  events.publishToUsers(userIds, 'device-transfers:changed');
}
