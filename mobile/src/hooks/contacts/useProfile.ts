import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UserProfile } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { fetchProfile } from '@/services/api/users';
import { PROFILES_QUERY_KEY } from '@/services/queries/queryKeys';
import { selectUserProfile } from '@/stores/userStore';

/** Reloads the profile on each mount. A known user's starts from the stored copy, so it opens at once and offline. */
export function useProfile(userId: string): UseQueryResult<UserProfile> {
  const { http, userDirectory } = useSession();
  return useQuery({
    queryKey: [...PROFILES_QUERY_KEY, userId],
    queryFn: () => fetchProfile(http, userId),
    initialData: () => selectUserProfile(userDirectory.store.getState(), userId),
    refetchOnMount: 'always',
  });
}
