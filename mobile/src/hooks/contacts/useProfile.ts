import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Contact, UserProfile } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { fetchProfile } from '@/services/api/users';
import { CONTACTS_QUERY_KEY, PROFILES_QUERY_KEY } from '@/services/queries/queryKeys';

/** A friend's profile starts from the cached contacts, so that it opens at once and offline. */
export function useProfile(userId: string): UseQueryResult<UserProfile> {
  const { http, queryClient } = useSession();
  return useQuery({
    queryKey: [...PROFILES_QUERY_KEY, userId],
    queryFn: () => fetchProfile(http, userId),
    initialData: () =>
      queryClient.getQueryData<Contact[]>(CONTACTS_QUERY_KEY)?.find(({ user }) => user.id === userId)?.user,
  });
}
