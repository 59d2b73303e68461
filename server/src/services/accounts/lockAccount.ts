import { ApiError } from '@tern/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { users, type UserRow } from '../../database/schema/accounts';

/** Locks the user's row. Throws if the account was deleted after the request was authenticated. */
export async function lockAccount(transaction: Database, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) {
    throw new ApiError('session_invalid', `userId ${userId} is a deleted account`);
  }
  return user;
}
