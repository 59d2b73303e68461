import type { UserProfile } from '@tern/protocol';

import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { matchesQuery } from '@/utils/text';

/** Returns a predicate for the users whose nickname or own name contains `query`. */
export function useNameFilter(query: string): (user: UserProfile) => boolean {
  const getUserName = useGetUserName();
  return (user) => matchesQuery(getUserName(user), query) || matchesQuery(user.displayName, query);
}
