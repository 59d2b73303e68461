import { ApiError, isEmailAddress, type Account, type AddressChange } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { computePhoneHmac } from './digests';
import { findUserByAddress } from './findUserByAddress';
import { lockAccount } from './lockAccount';
import { redeemCode } from './redeemCode';
import { serializeAccount } from './serializeAccount';
import { checkCredential } from './verifyIdentity';

/**
 * Adds or replaces the e-mail address or the phone number. It needs the password as well as the code, because an
 * address can reset the password.
 */
export async function changeAddress(
  context: ServiceContext,
  userId: string,
  { address, code, password }: AddressChange,
): Promise<Account> {
  const { config, events } = context;
  await checkCredential(context, userId, { password });

  const user = await redeemCode(context, { address, code }, async (transaction) => {
    await lockAccount(transaction, userId);
    const owner = await findUserByAddress(transaction, config, address);
    if (owner && owner.id !== userId) {
      throw new ApiError('address_taken', 'address belongs to another account');
    }
    return requireRow(
      await transaction
        .update(users)
        .set(isEmailAddress(address) ? { email: address } : { phoneHmac: computePhoneHmac(config, address) })
        .where(eq(users.id, userId))
        .returning(),
    );
  });

  events.publishToUsers([userId], 'account:changed');
  return serializeAccount(user);
}
