import type { QueryKey } from '@tanstack/query-core';
import type { ServerEventName } from '@tern/protocol';

import { ACCOUNT_QUERY_KEY, CONTACTS_QUERY_KEY, FRIEND_REQUESTS_QUERY_KEY, PROFILES_QUERY_KEY } from './queryKeys';
import type { SessionCore } from '../session/SessionCore';

const INVALIDATIONS: [ServerEventName, QueryKey][] = [
  ['account:changed', ACCOUNT_QUERY_KEY],
  ['contacts:changed', CONTACTS_QUERY_KEY],
  ['contacts:changed', PROFILES_QUERY_KEY],
  ['friend-requests:changed', FRIEND_REQUESTS_QUERY_KEY],
];

export function invalidateQueriesOnEvents({ connection, queryClient, scope }: SessionCore): void {
  async function refetchQueries(queryKey: QueryKey): Promise<void> {
    // Invalidation alone keeps a query's first request, whose response may predate the event.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  for (const [eventName, queryKey] of INVALIDATIONS) {
    connection.onEvent(eventName, () => scope.runInBackground(refetchQueries(queryKey)));
  }
}
