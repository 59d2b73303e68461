import { eq } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { selectPresence } from './selectPresence';

export async function publishPresence({ database, events }: ServiceContext, userId: string): Promise<void> {
  const friends = await database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(eq(friendships.ownerId, userId));
  const friendIds = friends.map((friend) => friend.id);

  const [presence] = await selectPresence(database, eq(devices.userId, userId));
  if (presence) {
    events.publishToUsers(friendIds, 'presence:changed', presence);
  }
}
