import type { UserLookup, UserProfile } from '@tern/protocol';
import { and, eq, isNull, or, sql } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { computeHmac } from '../accounts/digests';
import type { ServiceContext } from '../context';
import { profileColumns, serializeProfile } from './serializeProfile';

export async function lookUpUsers(
  { config, database, rateLimiter }: ServiceContext,
  userId: string,
  { numericId, email, phoneHash }: UserLookup,
): Promise<UserProfile[]> {
  await rateLimiter.consumePoints('userLookups', userId);

  const noMatch = sql`false`;
  const isMatch = or(
    numericId ? eq(users.numericId, numericId) : noMatch,
    email ? eq(users.email, email) : noMatch,
    phoneHash ? and(eq(users.phoneHmac, computeHmac(config, phoneHash)), users.discoverableByPhone) : noMatch,
  );
  const matches = await database
    .select(profileColumns)
    .from(users)
    .where(and(isMatch, isNull(users.deletedAt)));
  return matches.map(serializeProfile);
}
