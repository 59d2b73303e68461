import {
  downloadAttachment,
  listStoredFiles,
  sendAttachment,
  uploadAttachment,
} from '@tern/dev/server/testing/attachments';
import {
  createDevicePair,
  listTransfers,
  openSavedMessages,
  queueTransfer,
  startTransfer,
  updateTransfer,
} from '@tern/dev/server/testing/devices';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { FILE_MAX_BYTES } from '@tern/protocol';
import { difference } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const DAY_SECONDS = 24 * 60 * 60;
const CANCELLATION = { status: 'failed', failureReason: 'cancelled' } as const;

const server = await startSuiteServer();

async function createQueuedTransfer() {
  const { phone, tablet } = await createDevicePair(server);
  const previousFiles = await listStoredFiles(server);

  async function countStoredFiles() {
    await server.runWorkers();
    return difference(await listStoredFiles(server), previousFiles).length;
  }
  return { phone, tablet, countStoredFiles, ...(await queueTransfer(phone, tablet.grant.deviceId)) };
}

describe('starting', () => {
  it('refuses a device of another account', async () => {
    const [user, stranger] = await Promise.all([createUser(server), createUser(server)]);

    await expect(startTransfer(user, stranger.grant.deviceId)).rejects.toThrow('device_not_found');
  });

  it('refuses a signed-out device', async () => {
    const { phone, tablet } = await createDevicePair(server);
    await tablet.callRoute('DELETE /session');

    await expect(startTransfer(phone, tablet.grant.deviceId)).rejects.toThrow('device_not_found');
  });

  it('refuses a file over 1 GiB', async () => {
    const { phone, tablet } = await createDevicePair(server);

    const start = startTransfer(phone, tablet.grant.deviceId, { sizeBytes: FILE_MAX_BYTES + 1 });

    await expect(start).rejects.toThrow('file_too_large');
  });
});

it('pushes a queued transfer to its target only', async () => {
  const { phone, tablet } = await createDevicePair(server);
  const [getSourcePushes, getTargetPushes] = [await recordPushes(server, phone), await recordPushes(server, tablet)];

  const { transferId } = await queueTransfer(phone, tablet.grant.deviceId);

  expect([await getSourcePushes(), await getTargetPushes()]).toMatchObject([[], [{ target: { transferId } }]]);
});

describe('access', () => {
  it('hides the file from another account', async () => {
    const { attachment } = await createQueuedTransfer();

    expect(await downloadAttachment(await createUser(server), attachment.id)).toMatchObject({ status: 404 });
  });

  it('hides the entry from another account', async () => {
    await createQueuedTransfer();

    expect(await listTransfers(await createUser(server))).toEqual([]);
  });

  it.each(['PATCH', 'DELETE'])('refuses %s from another account', async (method) => {
    const { transferId } = await createQueuedTransfer();
    const stranger = await createUser(server);

    const response = await stranger.sendRequest(`${method} /device-transfers/${transferId}`, CANCELLATION);

    expect(response).toMatchObject({ status: 404 });
  });

  it('refuses to queue the file of another account', async () => {
    const { attachment } = await createQueuedTransfer();
    const { phone, tablet } = await createDevicePair(server);
    const { transferId } = await startTransfer(phone, tablet.grant.deviceId, attachment);

    await expect(updateTransfer(phone, transferId, { status: 'queued' })).rejects.toThrow('not_found');
  });

  it('accepts a delivery from the target only', async () => {
    const { phone, transferId } = await createQueuedTransfer();

    await expect(updateTransfer(phone, transferId, { status: 'delivered' })).rejects.toThrow('transfer_changed');
  });
});

describe('expiry', () => {
  it.each([
    [7 * DAY_SECONDS - 60, { status: 'queued' }],
    [7 * DAY_SECONDS, { status: 'failed', failureReason: 'expired' }],
  ])('after %i seconds is %o', async (seconds, expectedTransfer) => {
    const { phone } = await createQueuedTransfer();

    server.clock.advanceSeconds(seconds);
    await server.runWorkers();

    expect(await listTransfers(phone)).toMatchObject([expectedTransfer]);
  });

  it('deletes the file of an expired transfer', async () => {
    const { countStoredFiles } = await createQueuedTransfer();

    server.clock.advanceSeconds(7 * DAY_SECONDS);

    expect(await countStoredFiles()).toBe(0);
  });

  it('keeps the file of a delivered transfer', async () => {
    const { tablet, transferId, attachment } = await createQueuedTransfer();
    await updateTransfer(tablet, transferId, { status: 'delivered' });

    server.clock.advanceSeconds(8 * DAY_SECONDS);
    await server.runWorkers();

    expect(await (await downloadAttachment(tablet, attachment.id)).text()).toBe('hello');
  });
});

describe('sign-out', () => {
  it('of the target fails the transfer', async () => {
    const { phone, tablet } = await createQueuedTransfer();

    await tablet.callRoute('DELETE /session');

    expect(await listTransfers(phone)).toMatchObject([{ status: 'failed', failureReason: 'signed_out' }]);
  });

  it('of the target deletes the file', async () => {
    const { tablet, countStoredFiles } = await createQueuedTransfer();

    await tablet.callRoute('DELETE /session');

    expect(await countStoredFiles()).toBe(0);
  });

  it('of the source leaves the transfer queued', async () => {
    const { phone, tablet } = await createQueuedTransfer();

    await phone.callRoute('DELETE /session');

    expect(await listTransfers(tablet)).toMatchObject([{ status: 'queued' }]);
  });
});

describe('cancelling', () => {
  it('allows an immediate retry', async () => {
    const { phone, tablet, transferId, attachment } = await createQueuedTransfer();
    await updateTransfer(phone, transferId, CANCELLATION);

    await updateTransfer(phone, transferId, { status: 'uploading' });
    await uploadAttachment(phone, { ...attachment, content: Buffer.from('hello') });
    await updateTransfer(phone, transferId, { status: 'queued' });

    expect(await listTransfers(tablet)).toMatchObject([{ status: 'queued', failureReason: null }]);
  });

  it('keeps a file that was forwarded to a chat', async () => {
    const { phone, transferId, attachment } = await createQueuedTransfer();
    await sendAttachment(phone, await openSavedMessages(phone), attachment);

    await updateTransfer(phone, transferId, CANCELLATION);
    await server.runWorkers();

    expect(await (await downloadAttachment(phone, attachment.id)).text()).toBe('hello');
  });
});

describe('deleting', () => {
  it('on the source leaves the entry of the target', async () => {
    const { phone, tablet, transferId } = await createQueuedTransfer();
    await updateTransfer(tablet, transferId, { status: 'delivered' });

    await phone.callRoute(`DELETE /device-transfers/${transferId}`);

    expect([await listTransfers(phone), await listTransfers(tablet)]).toMatchObject([[], [{ status: 'delivered' }]]);
  });

  it('on both devices deletes the file', async () => {
    const { phone, tablet, transferId, countStoredFiles } = await createQueuedTransfer();
    await updateTransfer(tablet, transferId, { status: 'delivered' });

    await phone.callRoute(`DELETE /device-transfers/${transferId}`);
    await tablet.callRoute(`DELETE /device-transfers/${transferId}`);

    expect(await countStoredFiles()).toBe(0);
  });
});
