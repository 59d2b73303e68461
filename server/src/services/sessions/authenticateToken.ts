import { ApiError } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { computeSha256 } from '../accounts/digests';
import type { Caller, ServiceContext } from '../context';

export async function authenticateToken({ database }: ServiceContext, token: string): Promise<Caller> {
  const [caller] = await database
    .select({ userId: devices.userId, deviceId: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, computeSha256(token)));
  if (!caller) {
    throw new ApiError('session_invalid', 'The session token is missing, unknown or revoked');
  }
  return caller;
}
