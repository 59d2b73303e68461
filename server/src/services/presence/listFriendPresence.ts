import type { Presence } from '@tern/protocol';
import { and, eq, inArray } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';
import { selectPresence } from './selectPresence';
import { matchSharing } from '../users/privacyConditions';

export async function listFriendPresence({ database }: ServiceContext, userId: string): Promise<Presence[]> {
  const friendIds = database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(and(eq(friendships.ownerId, userId), matchSharing('sharesLastSeen', friendships.friendId, userId)));
  return selectPresence(database, inArray(devices.userId, friendIds));
}
