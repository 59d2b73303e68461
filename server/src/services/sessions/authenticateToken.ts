import { ApiError } from '@tern/protocol';
import { eq, sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../database/definePreparedStatement';
import { devices } from '../../database/schema/accounts';
import { computeSha256 } from '../accounts/digests';
import type { Caller, ServiceContext } from '../context';

const selectCaller = definePreparedStatement('select_caller', (database) =>
  database
    .select({ userId: devices.userId, deviceId: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash'))),
);

export async function authenticateToken({ database }: ServiceContext, token: string): Promise<Caller> {
  const [caller] = await selectCaller(database, { tokenHash: computeSha256(token) });
  if (!caller) {
    throw new ApiError('session_invalid', 'The session token is missing, unknown or revoked');
  }
  return caller;
}
