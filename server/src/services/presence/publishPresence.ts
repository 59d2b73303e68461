import { and, eq } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { selectPresence } from './selectPresence';
import { matchSharing } from '../users/privacyConditions';

export async function publishPresence({ database, events }: ServiceContext, userId: string): Promise<void> {
  events.publishToUsers([userId], 'devices:changed');

  const friends = await database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(and(eq(friendships.ownerId, userId), matchSharing('sharesLastSeen', userId, friendships.friendId)));
  const friendIds = friends.map((friend) => friend.id);

  const [presence] = await selectPresence(database, eq(devices.userId, userId));
  if (presence) {
    events.publishToUsers(friendIds, 'presence:changed', presence);
  }
}
