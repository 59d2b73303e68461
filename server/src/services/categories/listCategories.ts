import type { Category } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { categories } from '../../database/schema/friends';

export async function listCategories(database: Database, ownerId: string): Promise<Category[]> {
  return database
    .select({ id: categories.id, name: categories.name })
    .from(categories)
    .where(eq(categories.ownerId, ownerId))
    .orderBy(categories.sortOrder);
}
