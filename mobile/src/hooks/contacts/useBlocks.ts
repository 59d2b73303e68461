import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { UserProfile } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { blockUser, fetchBlockedUsers, unblockUser } from '@/services/api/blocks';
import { BLOCKED_USERS_QUERY_KEY } from '@/services/friends/contactQueries';

import { useRefetchRelations } from './useRefetchRelations';

/** The users whom the signed-in user has blocked, latest first. */
export function useBlockedUsers(): UseQueryResult<UserProfile[]> {
  const { http } = useSession();
  return useQuery({ queryKey: BLOCKED_USERS_QUERY_KEY, queryFn: () => fetchBlockedUsers(http) });
}

export function useIsBlocked(userId: string | undefined): boolean {
  const { data: blockedUsers = [] } = useBlockedUsers();
  return blockedUsers.some((user) => user.id === userId);
}

/** `mutate(true)` blocks the user, and `mutate(false)` unblocks them. */
export function useSetBlocked(userId: string): UseMutationResult<void, Error, boolean> {
  const { http } = useSession();
  return useMutation({
    mutationFn: (isBlocked) => (isBlocked ? blockUser(http, userId) : unblockUser(http, userId)),
    onError: useShowError(),
    onSuccess: useRefetchRelations(),
  });
}
