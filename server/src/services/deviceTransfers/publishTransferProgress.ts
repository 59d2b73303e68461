import type { DeviceTransferProgress } from '@tern/protocol';

import type { Caller, ServiceContext } from '../context';

/** Progress is not stored. It reaches only the caller's own devices, so it needs no access check. */
export async function publishTransferProgress(
  { events, rateLimiter }: ServiceContext,
  { userId, deviceId }: Caller,
  progress: DeviceTransferProgress,
): Promise<void> {
  await rateLimiter.consumePoints('transferProgressEvents', deviceId);
  events.publishToOtherDevices({ userIds: [userId], excludedDeviceId: deviceId }, 'device-transfer:progress', progress);
}
