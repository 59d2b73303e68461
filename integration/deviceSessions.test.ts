import { createTestAdapters } from '@tern/dev/mobile/createTestAdapters';
import { queueTransfer } from '@tern/dev/server/testing/devices';
import { createSessionGrant, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it, onTestFinished } from 'vitest';

import type { Clock } from '@/adapters/DeviceAdapters';
import { systemClock } from '@/adapters/systemClock';
import { createAppServices } from '@/services/createAppServices';
import { linkThisDevice } from '@/services/devices/linkThisDevice';

const server = await startSuiteServer();

/** Fires each timer after a hundredth of its delay. */
const fastClock: Clock = {
  ...systemClock,
  setTimeout: (callback, delayMs) => systemClock.setTimeout(callback, delayMs / 100),
};

it('replaces a QR code that has expired', async () => {
  const payloads = new Set<string>();
  const abortController = new AbortController();
  const linking = linkThisDevice(createAppServices(createTestAdapters({ clock: fastClock }), server.url), {
    signal: abortController.signal,
    onCode: ({ payload }) => payloads.add(payload),
  });
  onTestFinished(() => {
    abortController.abort();
    return linking;
  });
  await expect.poll(() => payloads.size).toBe(1);

  server.clock.advanceSeconds(120);

  await expect.poll(() => payloads.size).toBe(2);
});

it('deletes received files on a remote sign-out', async () => {
  const user = await createUser(server);
  const adapters = createTestAdapters();
  const grant = await createSessionGrant(server.url, user.address);
  const { sessionManager } = createAppServices(adapters, server.url);
  await sessionManager.startSession(grant);
  onTestFinished(sessionManager.closeSession);
  await queueTransfer(user, grant.deviceId);
  await expect.poll(adapters.files.listNames).toHaveLength(1);

  await user.callRoute(`DELETE /devices/${grant.deviceId}`);

  await expect.poll(adapters.files.listNames).toEqual([]);
});
