import type { PhoneMatch, PhoneMatchRequest } from '@tern/protocol';
import { and, isNull, ne, sql } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { computeHmac } from '../accounts/digests';
import type { ServiceContext } from '../context';
import { profileColumns, serializeProfile } from './serializeProfile';

/** Returns the other users who are discoverable under one of `phoneHashes`. The hashes are not stored. */
export async function matchPhoneHashes(
  { config, database, rateLimiter }: ServiceContext,
  userId: string,
  { phoneHashes }: PhoneMatchRequest,
): Promise<PhoneMatch[]> {
  await rateLimiter.consumePoints('phoneBookHashes', userId, phoneHashes.length);

  const hashesByHmac = new Map(phoneHashes.map((phoneHash) => [computeHmac(config, phoneHash), phoneHash]));
  const uploaded = sql`unnest(
    ${sql.param([...hashesByHmac.keys()])}::text[], ${sql.param([...hashesByHmac.values()])}::text[]
  ) as uploaded (phone_hmac, phone_hash)`;
  const rows = await database
    .select({ phoneHash: sql<string>`uploaded.phone_hash`, user: profileColumns })
    .from(users)
    .innerJoin(uploaded, sql`uploaded.phone_hmac = ${users.phoneHmac}`)
    .where(and(users.discoverableByPhone, isNull(users.deletedAt), ne(users.id, userId)));
  return rows.map(({ phoneHash, user }) => ({ phoneHash, user: serializeProfile(user) }));
}
