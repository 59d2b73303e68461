import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UserProfile } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { fetchGroupMembers } from '@/services/api/groups';
import { getMembersQueryKey } from '@/services/groups/watchGroupEvents';

// A notice refreshes the list at once; this interval covers changed profiles and lost events.
const STALE_TIME_MS = 60_000;

/** The current members, longest-standing first, including the signed-in user. Empty for an ex-member. */
export function useGroupMembers(conversationId: string): UseQueryResult<UserProfile[]> {
  const { http, scope, userDirectory } = useSession();
  return useQuery({
    queryKey: getMembersQueryKey(conversationId),
    staleTime: STALE_TIME_MS,
    async queryFn() {
      const members = await fetchGroupMembers(http, conversationId);
      scope.runInBackground(userDirectory.saveProfiles(members));
      return members;
    },
  });
}
