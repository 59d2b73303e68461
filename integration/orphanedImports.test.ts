import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { Attachment } from '@tern/protocol';
import { beforeEach, expect, it } from 'vitest';

import { createHttpClient } from '@/services/api/createHttpClient';
import { createDeviceTransfer } from '@/services/api/deviceTransfers';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

let user: TestClient;
let device: SimulatedDevice;
let attachment: Attachment;

beforeEach(async () => {
  user = await createUser(server);
  device = await startDevice(user);
  attachment = await device.session.transfers.importFile(device.adapters.files.createLocalFile('hello'), 'file');
});

async function listNamesAfterRestart() {
  await device.restartApp();
  device.setOnline(true);
  await device.waitUntilSynced();
  return device.adapters.files.listNames();
}

it('deletes an imported file that nothing refers to', async () => {
  expect(await listNamesAfterRestart()).toEqual([]);
});

it('keeps the file of a voice draft', async () => {
  await device.session.voice.saveDraft('conversation', attachment);

  expect(await listNamesAfterRestart()).toHaveLength(1);
});

it('keeps the file of a moment draft', async () => {
  device.session.momentComposer.updateDraft({ photos: [attachment] });

  expect(await listNamesAfterRestart()).toHaveLength(1);
});

it('keeps the file of a device transfer that only the server has recorded', async () => {
  const http = createHttpClient(server.url, { token: device.session.credentials.token });
  device.setOnline(false);
  await createDeviceTransfer(http, { toDeviceId: user.grant.deviceId, attachment: { ...attachment, kind: 'file' } });

  expect(await listNamesAfterRestart()).toHaveLength(1);
});
