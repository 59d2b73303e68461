import { ApiError, type UserProfile } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { profileColumns, serializeProfile } from './serializeProfile';
import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';

export async function getProfile(database: Database, userId: string): Promise<UserProfile> {
  const [user] = await database.select(profileColumns).from(users).where(eq(users.id, userId));
  if (!user) {
    throw new ApiError('not_found', `userId ${userId} does not exist`);
  }
  return serializeProfile(user);
}
