import type { DeviceTransfer } from '@tern/protocol';
import { desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { devices } from '../../database/schema/accounts';
import { deviceTransfers } from '../../database/schema/deviceTransfers';
import type { Caller, ServiceContext } from '../context';
import { matchListedTransfers } from './transferAccess';

const sourceDevices = alias(devices, 'source_devices');
const targetDevices = alias(devices, 'target_devices');

/** Returns the transfers that the caller lists, newest first. */
export async function listDeviceTransfers({ database }: ServiceContext, caller: Caller): Promise<DeviceTransfer[]> {
  const rows = await database
    .select({
      id: deviceTransfers.id,
      fromDeviceId: sourceDevices.id,
      fromDeviceName: sourceDevices.name,
      toDeviceId: targetDevices.id,
      toDeviceName: targetDevices.name,
      attachment: deviceTransfers.attachment,
      status: deviceTransfers.status,
      failureReason: deviceTransfers.failureReason,
      failedAtBytes: deviceTransfers.failedAtBytes,
      expiresAt: deviceTransfers.expiresAt,
    })
    .from(deviceTransfers)
    .innerJoin(sourceDevices, eq(sourceDevices.id, deviceTransfers.fromDeviceId))
    .innerJoin(targetDevices, eq(targetDevices.id, deviceTransfers.toDeviceId))
    .where(matchListedTransfers(caller))
    .orderBy(desc(deviceTransfers.createdAt), deviceTransfers.id);
  return rows.map((row) => ({ ...row, expiresAt: row.expiresAt.getTime() }));
}
