import type { Category } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { listCategories } from './listCategories';
import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';

/** Serialises changes to the owner's categories and their members, and returns the categories in order. */
export async function lockCategories(transaction: Database, ownerId: string): Promise<Category[]> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('no key update');
  return listCategories(transaction, ownerId);
}
