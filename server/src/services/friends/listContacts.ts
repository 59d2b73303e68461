import type { Contact } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

export async function listContacts({ database }: ServiceContext, userId: string): Promise<Contact[]> {
  const rows = await database
    .select({ user: profileColumns, nickname: friendships.nickname, categoryId: friendships.categoryId })
    .from(friendships)
    .innerJoin(users, eq(users.id, friendships.friendId))
    .where(eq(friendships.ownerId, userId));
  return rows.map((row) => ({ ...row, user: serializeProfile(row.user) }));
}
