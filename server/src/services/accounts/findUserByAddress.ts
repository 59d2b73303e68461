import { ApiError, isEmailAddress } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { computePhoneHmac } from './digests';
import { lockAccount } from './lockAccount';
import type { Config } from '../../config';
import type { Database } from '../../database/connectDatabase';
import { users, type UserRow } from '../../database/schema/accounts';

export async function findUserByAddress(
  database: Database,
  config: Config,
  address: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(isEmailAddress(address) ? eq(users.email, address) : eq(users.phoneHmac, computePhoneHmac(config, address)));
  return user;
}

/** Reveals whether `address` has an account, so call it only after the caller has proved control of the address. */
export async function lockUserByAddress(transaction: Database, config: Config, address: string): Promise<UserRow> {
  const user = await findUserByAddress(transaction, config, address);
  if (!user) {
    throw new ApiError('account_not_found', 'address has no account');
  }
  return lockAccount(transaction, user.id);
}
