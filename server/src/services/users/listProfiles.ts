import type { UserProfile } from '@tern/protocol';

import { profileColumns, serializeProfile } from './serializeProfile';
import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';

/** Leaves out ids that do not exist. */
export async function listProfiles(database: Database, userIds: string[]): Promise<UserProfile[]> {
  const rows = await database.select(profileColumns).from(users).where(matchAnyId(users.id, userIds));
  return rows.map(serializeProfile);
}
