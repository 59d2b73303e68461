import { hash, verify } from '@node-rs/argon2';
import { ApiError, type PasswordSignInRequest, type SessionGrant } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { computeHmac } from './digests';
import { findUserByAddress } from './findUserByAddress';
import { grantSession } from '../sessions/grantSession';

export async function signInWithPassword(
  context: ServiceContext,
  request: PasswordSignInRequest & { clientNetwork: string },
): Promise<SessionGrant> {
  const { config, rateLimiter } = context;
  // Each attempt counts as a failure until it succeeds, so that concurrent guesses cannot exceed the limit.
  const failureKey = computeHmac(config, `${request.address} ${request.clientNetwork}`);
  await rateLimiter.consumePoints('passwordFailures', failureKey);
  await rateLimiter.consumePoints('passwordFailuresPerIp', request.clientNetwork);

  const grant = await grantSessionForPassword(context, request);
  if (!grant) {
    throw new ApiError('wrong_credentials', 'address and password do not match an account');
  }

  await rateLimiter.refundPoint('passwordFailures', failureKey);
  await rateLimiter.refundPoint('passwordFailuresPerIp', request.clientNetwork);
  return grant;
}

async function grantSessionForPassword(
  { config, database, clock }: ServiceContext,
  { address, password, device }: PasswordSignInRequest,
): Promise<SessionGrant | null> {
  const user = await findUserByAddress(database, config, address);
  if (!user) {
    // Takes as long as a verification, so that timing does not show whether the address has an account.
    await hash(password);
    return null;
  }
  if (!(await verify(user.passwordHash, password))) {
    return null;
  }

  return database.transaction(async (transaction) => {
    // A password change during the verification must either fail this sign-in or revoke its session.
    const [unchangedUser] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    return unchangedUser ? grantSession(transaction, { user: unchangedUser, device, now: clock.now() }) : null;
  });
}
