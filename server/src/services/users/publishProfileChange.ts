import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { union } from 'es-toolkit';

import { getProfile } from './getProfile';
import { memberships } from '../../database/schema/conversations';
import { friendships } from '../../database/schema/friends';
import type { ServiceContext } from '../context';

/**
 * Makes other users' devices reload what they see of `userId`: profile, presence and read position. Call it after
 * the commit of a change to the profile or the privacy settings. `viewerId` limits it to one other user.
 */
export async function publishProfileChange(
  { database, events }: ServiceContext,
  userId: string,
  viewerId?: string,
): Promise<void> {
  const isViewer = viewerId ? eq(memberships.userId, viewerId) : ne(memberships.userId, userId);
  const conversationIds = database
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isNull(memberships.historyEndSeq)));
  const isCoMember = and(
    inArray(memberships.conversationId, conversationIds),
    isNull(memberships.historyEndSeq),
    isViewer,
  );

  const friends = await database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(and(eq(friendships.ownerId, userId), viewerId ? eq(friendships.friendId, viewerId) : undefined));
  const coMembers = await database.selectDistinct({ id: memberships.userId }).from(memberships).where(isCoMember);
  const directPeers = await database
    .select({ id: memberships.userId, conversationId: memberships.conversationId })
    .from(memberships)
    .where(and(isCoMember, eq(memberships.peerId, userId)));
  // Read last, so that the earlier of two concurrent calls does not publish an outdated profile after the later one.
  const profile = await getProfile(database, userId);

  const friendIds = friends.map((friend) => friend.id);
  const coMemberIds = coMembers.map((member) => member.id);
  events.publishToUsers(union([userId, ...friendIds], coMemberIds), 'profile:changed', profile);
  events.publishToUsers(friendIds, 'contacts:changed');
  for (const { id, conversationId } of directPeers) {
    events.publishToUsers([id], 'conversation:changed', { conversationId });
  }
}
