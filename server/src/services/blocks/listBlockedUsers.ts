import type { UserProfile } from '@tern/protocol';
import { desc, eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { blocks } from '../../database/schema/blocks';
import type { ServiceContext } from '../context';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

export async function listBlockedUsers({ database }: ServiceContext, blockerId: string): Promise<UserProfile[]> {
  const blockedUsers = await database
    .select(profileColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
  return blockedUsers.map(serializeProfile);
}
