import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { FriendRequest, NewFriendRequest } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import {
  answerFriendRequest,
  fetchFriendRequests,
  sendFriendRequest,
  withdrawFriendRequest,
} from '@/services/api/friends';
import { FRIEND_REQUESTS_QUERY_KEY } from '@/services/queries/queryKeys';

import { useRefetchRelations } from './useRefetchRelations';

export function useFriendRequests(): UseQueryResult<FriendRequest[]> {
  const { http } = useSession();
  return useQuery({ queryKey: FRIEND_REQUESTS_QUERY_KEY, queryFn: () => fetchFriendRequests(http) });
}

export function usePendingRequestCount(direction: FriendRequest['direction'] = 'received'): number {
  const { data: requests = [] } = useFriendRequests();
  return requests.filter((request) => request.direction === direction && request.status === 'pending').length;
}

export function useSendFriendRequest(onSuccess?: () => void): UseMutationResult<void, Error, NewFriendRequest> {
  const { http } = useSession();
  return useMutation({
    mutationFn: (request) => sendFriendRequest(http, request),
    onSuccess,
    onSettled: useRefetchRelations(),
  });
}

export function useCloseFriendRequest(
  requestId: string,
): UseMutationResult<void, Error, 'accepted' | 'declined' | 'withdrawn'> {
  const { http } = useSession();
  return useMutation({
    mutationFn: (status) =>
      status === 'withdrawn'
        ? withdrawFriendRequest(http, requestId)
        : answerFriendRequest(http, requestId, { status }),
    onError: useShowError(),
    onSettled: useRefetchRelations(),
  });
}
