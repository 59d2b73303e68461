import { hash } from '@node-rs/argon2';
import type { PasswordResetRequest, SessionGrant } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { devices, users } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { lockUserByAddress } from './findUserByAddress';
import { redeemCode } from './redeemCode';
import { grantSession } from '../sessions/grantSession';
import { publishRevocation } from '../sessions/publishRevocation';
import { revokeSessions } from '../sessions/revokeSessions';

/** Sets a new password, signs out every device, and signs in the requesting one. */
export async function resetPassword(context: ServiceContext, request: PasswordResetRequest): Promise<SessionGrant> {
  const { grant, revokedDeviceIds } = await redeemCode(context, request, async (transaction) => {
    const user = await lockUserByAddress(transaction, context.config, request.address);
    const passwordHash = await hash(request.password);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    return {
      revokedDeviceIds: await revokeSessions(transaction, eq(devices.userId, user.id)),
      grant: await grantSession(transaction, { user, device: request.device, now: context.clock.now() }),
    };
  });

  publishRevocation(context, grant.account.id, revokedDeviceIds);
  return grant;
}
