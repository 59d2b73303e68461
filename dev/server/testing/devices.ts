import type { Attachment, Conversation, Device, DeviceTransfer, DeviceTransferUpdate } from '@tern/protocol';

import type { TestServer } from '../startTestServer';
import { buildAttachment, uploadAttachment, type TestFile } from './attachments';
import { addDevice, createUser, TEST_PASSWORD } from './fixtures';
import type { TestClient } from './TestClient';

export const TEST_TABLET = { name: 'iPad Air', platform: 'ios', isTablet: true } as const;

export interface TestTransfer {
  transferId: string;
  attachment: Attachment;
}

/** Signs up a user on a Pixel 9, and signs them in on an iPad Air. */
export async function createDevicePair(server: TestServer): Promise<{ phone: TestClient; tablet: TestClient }> {
  const phone = await createUser(server);
  return { phone, tablet: await addDevice(phone, TEST_TABLET) };
}

export function listDevices(client: TestClient): Promise<Device[]> {
  return client.callRoute('GET /devices');
}

export function listTransfers(client: TestClient): Promise<DeviceTransfer[]> {
  return client.callRoute('GET /device-transfers');
}

/** Leaves the transfer in the status `uploading`. */
export async function startTransfer(
  source: TestClient,
  toDeviceId: string,
  fields: Partial<Attachment> = {},
): Promise<TestTransfer> {
  const attachment = buildAttachment(fields);
  const { id } = await source.callRoute<{ id: string }>('POST /device-transfers', { toDeviceId, attachment });
  return { transferId: id, attachment };
}

export function updateTransfer(client: TestClient, transferId: string, update: DeviceTransferUpdate): Promise<void> {
  return client.callRoute(`PATCH /device-transfers/${transferId}`, update);
}

export async function queueTransfer(
  source: TestClient,
  toDeviceId: string,
  { content, ...fields }: TestFile = { content: Buffer.from('hello') },
): Promise<TestTransfer> {
  const transfer = await startTransfer(source, toDeviceId, { ...fields, sizeBytes: content.length });
  await uploadAttachment(source, { ...transfer.attachment, content });
  await updateTransfer(source, transfer.transferId, { status: 'queued' });
  return transfer;
}

export async function openSavedMessages(client: TestClient): Promise<string> {
  return (await client.callRoute<Conversation>('PUT /conversations/self')).id;
}

export function deleteAccount(client: TestClient): Promise<void> {
  return client.callRoute('POST /account/deletion', { proof: { password: TEST_PASSWORD } });
}
