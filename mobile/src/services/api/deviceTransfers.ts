import {
  deviceTransferSchema,
  type DeviceTransfer,
  type DeviceTransferUpdate,
  type NewDeviceTransfer,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchDeviceTransfers(http: HttpClient): Promise<DeviceTransfer[]> {
  const response = await http.get('/device-transfers');
  return deviceTransferSchema.array().parse(response.data);
}

export async function createDeviceTransfer(http: HttpClient, transfer: NewDeviceTransfer): Promise<void> {
  await http.post('/device-transfers', transfer);
}

export async function updateDeviceTransfer(
  http: HttpClient,
  transferId: string,
  update: DeviceTransferUpdate,
): Promise<void> {
  await http.patch(`/device-transfers/${transferId}`, update);
}

export async function deleteDeviceTransfer(http: HttpClient, transferId: string): Promise<void> {
  await http.delete(`/device-transfers/${transferId}`);
}
