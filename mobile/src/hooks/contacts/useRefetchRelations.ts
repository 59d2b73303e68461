import { useSession } from '@/context/SessionContext';
import { CONTACTS_QUERY_KEY, FRIEND_REQUESTS_QUERY_KEY } from '@/services/queries/queryKeys';

/** The returned function reloads the friend requests, contacts, categories and blocked users. */
export function useRefetchRelations(): () => Promise<unknown> {
  const { queryClient } = useSession();
  return () =>
    Promise.all(
      [FRIEND_REQUESTS_QUERY_KEY, CONTACTS_QUERY_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
}
