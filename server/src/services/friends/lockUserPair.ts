import { inArray } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';

/** Serialises changes to the relation of two users. Locks in id order to avoid deadlocks. */
export async function lockUserPair(transaction: Database, firstUserId: string, secondUserId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, [firstUserId, secondUserId]))
    .orderBy(users.id)
    .for('no key update');
}
