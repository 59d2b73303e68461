import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { userProfileSchema, type Moment } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/account/useAccount';
import { useShowError } from '@/hooks/app/useToast';
import { deleteMoment, deleteMomentComment, setMomentLiked } from '@/services/api/moments';
import { applyLike, findListedMoment, getMomentKey, updateCachedMoment } from '@/services/moments/momentCache';
import { getMomentQueryOptions, refreshMoment } from '@/services/moments/momentQueries';

/** Starts from the post's copy in a list, so that it opens at once and offline. Its data is null once it is gone. */
export function useMoment(momentId: string): UseQueryResult<Moment | null> {
  const session = useSession();
  return useQuery({
    ...getMomentQueryOptions(session, momentId),
    initialData: () => findListedMoment(session.queryClient, momentId),
  });
}

/** The change shows at once, and is undone with a toast if the request fails. */
export function useSetMomentLiked(momentId: string): (isLiked: boolean) => void {
  const session = useSession();
  const { http, queryClient, scope } = session;
  const { data: account } = useAccount();
  const showError = useShowError();
  const momentKey = getMomentKey(momentId);

  function showLike(isLiked: boolean): void {
    if (account) {
      updateCachedMoment(queryClient, momentId, (moment) =>
        applyLike(moment, userProfileSchema.parse(account), isLiked),
      );
    }
  }

  return useMutation({
    mutationKey: momentKey,
    // Sends quick successive taps one after another.
    scope: { id: momentId },
    mutationFn: (isLiked: boolean) => setMomentLiked(http, momentId, isLiked),
    async onMutate(isLiked) {
      await queryClient.cancelQueries({ queryKey: momentKey });
      showLike(isLiked);
    },
    onError(error, isLiked) {
      showLike(!isLiked);
      showError(error);
    },
    onSettled() {
      const isLastPendingTap = queryClient.isMutating({ mutationKey: momentKey }) === 1;
      if (isLastPendingTap) {
        scope.runInBackground(refreshMoment(session, momentId));
      }
    },
  }).mutate;
}

export function useDeleteMoment(): (momentId: string) => void {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: (momentId: string) => deleteMoment(http, momentId),
    onSuccess: (_result, momentId) => updateCachedMoment(queryClient, momentId, () => null),
    onError: useShowError(),
  }).mutate;
}

export function useDeleteComment(momentId: string): (commentId: string) => void {
  const session = useSession();
  return useMutation({
    mutationFn: (commentId: string) => deleteMomentComment(session.http, momentId, commentId),
    onError: useShowError(),
    onSettled: () => refreshMoment(session, momentId),
  }).mutate;
}
