import { randomBytes } from 'node:crypto';

import { DEVICE_LINK_LIFETIME_MS, type DeviceDescription, type DeviceLink } from '@tern/protocol';

import { deviceLinks } from '../../database/schema/deviceLinks';
import { computeSha256 } from '../accounts/digests';
import type { ServiceContext } from '../context';

const TOKEN_BYTE_COUNT = 16;

export async function createDeviceLink(
  { database, clock, rateLimiter }: ServiceContext,
  { device, clientNetwork }: { device: DeviceDescription; clientNetwork: string },
): Promise<DeviceLink> {
  await rateLimiter.consumePoints('deviceLinksPerIp', clientNetwork);

  const code = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const secret = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.insert(deviceLinks).values({
    code,
    secretHash: computeSha256(secret),
    device,
    expiresAt: new Date(clock.now().getTime() + DEVICE_LINK_LIFETIME_MS),
  });
  return { code, secret };
}
