import { hash } from '@node-rs/argon2';
import type { PasswordChange } from '@tern/protocol';
import { eq, ne } from 'drizzle-orm';

import { devices, users } from '../../database/schema/accounts';
import type { Caller, ServiceContext } from '../context';
import { lockAccount } from './lockAccount';
import { verifyIdentity } from './verifyIdentity';
import { publishRevocation } from '../sessions/publishRevocation';
import { revokeSessions } from '../sessions/revokeSessions';

/** Sets a new password, and signs out every device but the caller's. */
export async function changePassword(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { proof, newPassword }: PasswordChange,
): Promise<void> {
  await verifyIdentity(context, userId, proof);

  const passwordHash = await hash(newPassword);
  const revokedDeviceIds = await context.database.transaction(async (transaction) => {
    await lockAccount(transaction, userId);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    return revokeSessions(transaction, eq(devices.userId, userId), ne(devices.id, deviceId));
  });

  publishRevocation(context, userId, revokedDeviceIds);
}
