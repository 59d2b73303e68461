import { randomInt } from 'node:crypto';

import { hash } from '@node-rs/argon2';
import {
  ApiError,
  isEmailAddress,
  NUMERIC_ID_MAX,
  NUMERIC_ID_MIN,
  type SessionGrant,
  type SignUpRequest,
} from '@tern/protocol';

import type { Database } from '../../database/connectDatabase';
import { users, type UserRow } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { computePhoneHmac } from './digests';
import { findUserByAddress } from './findUserByAddress';
import { redeemCode } from './redeemCode';
import { grantSession } from '../sessions/grantSession';

export async function signUp(context: ServiceContext, request: SignUpRequest): Promise<SessionGrant> {
  const { config, clock } = context;
  const { address, displayName, password, preferredLanguage, discoverableByPhone, device } = request;

  return redeemCode(context, request, async (transaction) => {
    if (await findUserByAddress(transaction, config, address)) {
      throw new ApiError('address_taken', 'address already has an account');
    }
    const addressColumns = isEmailAddress(address)
      ? { email: address }
      : { phoneHmac: computePhoneHmac(config, address), discoverableByPhone };
    const user = await insertUser(transaction, {
      ...addressColumns,
      displayName,
      preferredLanguage,
      passwordHash: await hash(password),
      createdAt: clock.now(),
    });
    return grantSession(transaction, { user, device, now: clock.now() });
  });
}

/** Draws random numeric IDs until one is free. Sequential IDs would make accounts easy to enumerate. */
async function insertUser(database: Database, values: Omit<typeof users.$inferInsert, 'numericId'>): Promise<UserRow> {
  const [user] = await database
    .insert(users)
    .values({ ...values, numericId: randomInt(NUMERIC_ID_MIN, NUMERIC_ID_MAX + 1) })
    .onConflictDoNothing({ target: users.numericId })
    .returning();
  return user ?? insertUser(database, values);
}
