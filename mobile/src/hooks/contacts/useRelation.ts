import type { FriendRequest } from '@tern/protocol';

import { useOwnUserId } from '@/hooks/account/useAccount';

import { useIsBlocked } from './useBlocks';
import { useContact } from './useContacts';
import { useFriendRequests } from './useFriendRequests';

/** `blocked` is someone whom the signed-in user has blocked, whether or not they are friends. */
export type Relation =
  { type: 'self' | 'blocked' | 'friend' | 'stranger' } | { type: 'pending'; request: FriendRequest };

export function useRelation(userId: string): Relation {
  const ownUserId = useOwnUserId();
  const isBlocked = useIsBlocked(userId);
  const contact = useContact(userId);
  const { data: requests = [] } = useFriendRequests();

  if (userId === ownUserId) {
    return { type: 'self' };
  }
  if (isBlocked) {
    return { type: 'blocked' };
  }
  if (contact) {
    return { type: 'friend' };
  }
  const request = requests.find(({ user, status }) => user.id === userId && status === 'pending');
  return request ? { type: 'pending', request } : { type: 'stranger' };
}
