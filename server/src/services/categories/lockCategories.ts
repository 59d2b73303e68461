import type { Category } from '@tern/protocol';

import { listCategories } from './listCategories';
import type { Database } from '../../database/connectDatabase';
import { lockAccount } from '../accounts/lockAccount';

/** Serialises changes to the owner's categories and their members, and returns the categories in order. */
export async function lockCategories(transaction: Database, ownerId: string): Promise<Category[]> {
  await lockAccount(transaction, ownerId);
  return listCategories(transaction, ownerId);
}
