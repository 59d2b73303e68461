import type { Presence } from '@tern/protocol';
import { eq, inArray } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { selectPresence } from './selectPresence';

export async function listFriendPresence({ database }: ServiceContext, userId: string): Promise<Presence[]> {
  const friendIds = database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(eq(friendships.ownerId, userId));
  return selectPresence(database, inArray(devices.userId, friendIds));
}
