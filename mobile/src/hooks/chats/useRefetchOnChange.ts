import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/context/SessionContext';
import { refetchQueries } from '@/services/queries/refetchQueries';
import type { ChatState } from '@/stores/chatStore';

/** Refetches when `selectVersion` changes, so that a recall reaches messages that were fetched outside the cache. */
export function useRefetchOnChange(queryKey: QueryKey, selectVersion: (state: ChatState) => string | number): void {
  const { chatStore, queryClient, scope } = useSession();
  const handleChange = useEffectEvent((state: ChatState, previousState: ChatState) => {
    if (selectVersion(state) !== selectVersion(previousState)) {
      scope.runInBackground(refetchQueries(queryClient, queryKey));
    }
  });
  useEffect(() => chatStore.subscribe((state, previousState) => handleChange(state, previousState)), [chatStore]);
}
