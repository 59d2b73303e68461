import type { FriendRequest } from '@tern/protocol';

import { useOwnUserId } from '@/hooks/account/useAccount';

import { useContacts } from './useContacts';
import { useFriendRequests } from './useFriendRequests';

export type Relation = { type: 'self' | 'friend' | 'stranger' } | { type: 'pending'; request: FriendRequest };

export function useRelation(userId: string): Relation {
  const ownUserId = useOwnUserId();
  const { data: contacts = [] } = useContacts();
  const { data: requests = [] } = useFriendRequests();

  if (userId === ownUserId) {
    return { type: 'self' };
  }
  if (contacts.some((contact) => contact.user.id === userId)) {
    return { type: 'friend' };
  }
  const request = requests.find(({ user, status }) => user.id === userId && status === 'pending');
  return request ? { type: 'pending', request } : { type: 'stranger' };
}
