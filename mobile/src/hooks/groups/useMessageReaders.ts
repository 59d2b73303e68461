import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UserProfile } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { fetchMessageReaders } from '@/services/api/groups';

// Reads in a group are not broadcast, so the list is polled while it is on screen.
const REFETCH_INTERVAL_MS = 5000;

export function useMessageReaders(conversationId: string, seq: number): UseQueryResult<UserProfile[]> {
  const { http } = useSession();
  return useQuery({
    queryKey: ['messageReaders', conversationId, seq],
    queryFn: () => fetchMessageReaders(http, conversationId, seq),
    gcTime: 0,
    refetchInterval: useIsForeground() && REFETCH_INTERVAL_MS,
  });
}
