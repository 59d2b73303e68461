import { verify } from '@node-rs/argon2';
import { ApiError, type Credential, type IdentityProof } from '@tern/protocol';
import { eq } from 'drizzle-orm';
import { asyncNoop } from 'es-toolkit';

import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { findUserByAddress } from './findUserByAddress';
import { redeemCode } from './redeemCode';

/** Throws unless `credential` belongs to the user. Failures share one limit, so a stolen session cannot guess it. */
export async function checkCredential(
  { config, database, rateLimiter }: ServiceContext,
  userId: string,
  credential: Credential,
): Promise<void> {
  await rateLimiter.consumePoints('passwordFailures', userId);

  if ('password' in credential) {
    const { passwordHash } = requireRow(await database.select().from(users).where(eq(users.id, userId)));
    if (!(await verify(passwordHash, credential.password))) {
      throw new ApiError('wrong_password', `password does not match that of userId ${userId}`);
    }
  } else {
    const owner = await findUserByAddress(database, config, credential.address);
    if (owner?.id !== userId) {
      throw new ApiError('wrong_address', `address does not belong to userId ${userId}`);
    }
  }

  await rateLimiter.refundPoint('passwordFailures', userId);
}

/** Guards the changes for which a session alone is not enough. A code is used up. */
export async function verifyIdentity(context: ServiceContext, userId: string, proof: IdentityProof): Promise<void> {
  await checkCredential(context, userId, proof);
  if ('code' in proof) {
    await redeemCode(context, proof, asyncNoop);
  }
}
