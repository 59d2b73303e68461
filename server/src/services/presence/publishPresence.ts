import { and, eq, sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../database/definePreparedStatement';
import { devices } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { definePresenceQuery } from './selectPresence';
import { matchSharing } from '../users/privacyConditions';

const selectRecipients = definePreparedStatement('select_presence_recipients', (database) =>
  database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(
      and(
        eq(friendships.ownerId, sql.placeholder('userId')),
        matchSharing('sharesLastSeen', sql.placeholder('userId'), friendships.friendId),
      ),
    ),
);

const selectUserPresence = definePresenceQuery('select_user_presence', eq(devices.userId, sql.placeholder('userId')));

export async function publishPresence({ database, events }: ServiceContext, userId: string): Promise<void> {
  events.publishToUsers([userId], 'devices:changed');

  const friends = await selectRecipients(database, { userId });
  const friendIds = friends.map((friend) => friend.id);

  const [presence] = await selectUserPresence(database, { userId });
  if (presence) {
    events.publishToUsers(friendIds, 'presence:changed', presence);
  }
}
