import type { Presence } from '@tern/protocol';
import { sql } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { definePresenceQuery } from './selectPresence';
import { matchSharing } from '../users/privacyConditions';

const selectFriendPresence = definePresenceQuery(
  'select_friend_presence',
  sql`${devices.userId} in (
    select ${friendships.friendId} from ${friendships}
    where ${friendships.ownerId} = ${sql.placeholder('userId')}
      and ${matchSharing('sharesLastSeen', friendships.friendId, sql.placeholder('userId'))}
  )`,
);

export function listFriendPresence({ database }: ServiceContext, userId: string): Promise<Presence[]> {
  return selectFriendPresence(database, { userId });
}
