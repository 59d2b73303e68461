import { randomBytes } from 'node:crypto';

import { createImage } from '@tern/dev/server/testing/attachments';
import { listTransfers, queueTransfer } from '@tern/dev/server/testing/devices';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { ApiError, type DeviceTransfer } from '@tern/protocol';
import { expect, it, vi } from 'vitest';

import { NetworkError } from '@/services/api/NetworkError';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

async function startDevices() {
  const user = await createUser(server);
  const [source, target] = await Promise.all([startDevice(user), startDevice(user)]);
  return { user, source, target, targetId: target.session.credentials.deviceId };
}

function sendFile(source: SimulatedDevice, targetId: string, content: Buffer | string = 'hello') {
  return source.session.deviceTransfers.sendFile(targetId, source.adapters.files.createLocalFile(content), 'file');
}

function readFiles({ adapters: { files } }: SimulatedDevice) {
  return files.listNames().map((name) => files.readContent(files.getUri(name)).toString());
}

async function waitForStatus(user: TestClient, status: DeviceTransfer['status']) {
  await expect.poll(() => listTransfers(user), { timeout: 15_000 }).toMatchObject([{ status }]);
  return (await listTransfers(user))[0] as DeviceTransfer;
}

it('delivers a queued transfer when its target returns', async () => {
  const { user, source, target, targetId } = await startDevices();
  target.setOnline(false);
  await sendFile(source, targetId);
  await waitForStatus(user, 'queued');

  target.setOnline(true);

  await waitForStatus(user, 'delivered');
  expect(readFiles(target)).toEqual(['hello']);
});

it('downloads nothing on a device that is not the target', async () => {
  const { user, source: observer, targetId } = await startDevices();

  await queueTransfer(user, targetId);
  await waitForStatus(user, 'delivered');
  await observer.waitUntilSynced();

  expect(readFiles(observer)).toEqual([]);
});

it('reports the progress of an upload to the target', async () => {
  const { user, source, target, targetId } = await startDevices();
  const reports: unknown[] = [];
  target.session.deviceTransfers.progressStore.subscribe((state) => reports.push(...Object.values(state)));

  await sendFile(source, targetId, randomBytes(1024 ** 2));
  await waitForStatus(user, 'delivered');

  expect(reports[0]).toMatchObject({ status: 'uploading', transferredBytes: 128 * 1024 });
});

it('finishes an interrupted upload after a restart', async () => {
  const { user, source, target, targetId } = await startDevices();
  const { readBytes } = source.adapters.files;
  const read = vi.spyOn(source.adapters.files, 'readBytes').mockImplementationOnce((...parameters) => {
    source.setOnline(false);
    return readBytes(...parameters);
  });
  await sendFile(source, targetId);
  await expect.poll(() => read).toHaveBeenCalled();

  await source.restartApp();
  source.setOnline(true);

  await waitForStatus(user, 'delivered');
  expect(readFiles(target)).toEqual(['hello']);
});

it('delivers an upload whose first status report timed out', async () => {
  const { user, source, target, targetId } = await startDevices();
  const sendReport = vi.spyOn(source.session.http, 'patch').mockRejectedValueOnce(new NetworkError('timeout'));
  await sendFile(source, targetId);
  await expect.poll(() => sendReport).toHaveBeenCalled();
  await source.waitUntilSynced();

  source.adapters.advanceSeconds(5);

  await waitForStatus(user, 'delivered');
  expect(readFiles(target)).toEqual(['hello']);
});

it('delivers a failed upload after Retry', async () => {
  const { user, source, target, targetId } = await startDevices();
  vi.spyOn(source.adapters.files, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
  await sendFile(source, targetId);
  const transfer = await waitForStatus(user, 'failed');

  await source.session.deviceTransfers.retryTransfer(transfer);

  await waitForStatus(user, 'delivered');
  expect(readFiles(target)).toEqual(['hello']);
});

it('queues a cancelled photo again after Retry', async () => {
  const { user, source } = await startDevices();
  const { deviceTransfers } = source.session;
  const photo = source.adapters.files.createLocalFile(await createImage());
  await deviceTransfers.sendFile(user.grant.deviceId, photo, 'photo');
  await deviceTransfers.cancelTransfer(await waitForStatus(user, 'queued'));

  await deviceTransfers.retryTransfer(await waitForStatus(user, 'failed'));
  await source.waitUntilSynced();

  expect(await listTransfers(user)).toMatchObject([{ status: 'queued' }]);
});

it('stays queued while the target cannot store the file', async () => {
  const { user, target, targetId } = await startDevices();
  const append = vi.spyOn(target.adapters.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

  await queueTransfer(user, targetId);
  await expect.poll(() => append).toHaveBeenCalled();
  await target.waitUntilSynced();

  expect(await listTransfers(user)).toMatchObject([{ status: 'queued' }]);
});

it('keeps a received file when the cache is cleared', async () => {
  const { user, target, targetId } = await startDevices();
  await queueTransfer(user, targetId);
  await waitForStatus(user, 'delivered');

  await target.session.transfers.clearCache();

  expect(readFiles(target)).toEqual(['hello']);
});

it('deletes the received file with its transfer', async () => {
  const { user, target, targetId } = await startDevices();
  await queueTransfer(user, targetId);

  await target.session.deviceTransfers.deleteTransfer(await waitForStatus(user, 'delivered'));

  expect(readFiles(target)).toEqual([]);
});

it('keeps no copy of a file that the server refuses', async () => {
  const { user, source } = await startDevices();
  await user.callRoute('DELETE /session');

  await expect(sendFile(source, user.grant.deviceId)).rejects.toThrow(ApiError);

  expect(readFiles(source)).toEqual([]);
});
