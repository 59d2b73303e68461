import { ApiError, CODE_MAX_ATTEMPTS } from '@tern/protocol';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { oneTimeCodes } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { computeHmac } from './digests';

/**
 * Checks `code`, and runs `action` in the transaction that uses the code up.
 * If `action` throws, the code stays valid for its remaining attempts.
 */
export async function redeemCode<Result>(
  { config, database, clock }: ServiceContext,
  { address, code }: { address: string; code: string },
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const isForAddress = eq(oneTimeCodes.addressHmac, computeHmac(config, address));

  // The attempt is committed before the comparison, so that concurrent guesses cannot exceed the limit.
  const { rowCount: attemptedCount } = await database
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(isForAddress, lt(oneTimeCodes.attemptCount, CODE_MAX_ATTEMPTS), gt(oneTimeCodes.expiresAt, clock.now())),
    );
  if (attemptedCount === 0) {
    throw new ApiError('code_expired', `code has expired, was used, or has had ${CODE_MAX_ATTEMPTS} attempts`);
  }

  return database.transaction(async (transaction) => {
    const { rowCount: redeemedCount } = await transaction
      .delete(oneTimeCodes)
      .where(and(isForAddress, eq(oneTimeCodes.codeHmac, computeHmac(config, address + code))));
    if (redeemedCount === 0) {
      throw new ApiError('wrong_code', 'code does not match the latest code sent to address');
    }
    return action(transaction);
  });
}
