import { randomBytes, randomUUID } from 'node:crypto';

import type { DeviceDescription, SessionGrant } from '@tern/protocol';

import type { Database } from '../../database/connectDatabase';
import { devices, type UserRow } from '../../database/schema/accounts';
import { computeSha256 } from '../accounts/digests';
import { serializeAccount } from '../accounts/serializeAccount';

const TOKEN_BYTE_COUNT = 32;

interface GrantSessionInput {
  user: UserRow;
  device: DeviceDescription;
  now: Date;
}

/** Creates a device row with a new token. Only the token's digest is stored. */
export async function grantSession(
  database: Database,
  { user, device, now }: GrantSessionInput,
): Promise<SessionGrant> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const deviceId = randomUUID();
  await database.insert(devices).values({
    ...device,
    id: deviceId,
    userId: user.id,
    tokenHash: computeSha256(token),
    lastSeenAt: now,
    createdAt: now,
  });
  return { token, deviceId, account: serializeAccount(user) };
}
