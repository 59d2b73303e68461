import { dehydrate, hydrate, QueryClient, type DehydratedState } from '@tanstack/query-core';

import { defineJsonTable } from '@/database/jsonTable';

import type { SessionCore } from '../session/SessionCore';
import { isTransientError } from '../session/sessionScope';

const MAX_RETRY_COUNT = 2;

const queriesTable = defineJsonTable<DehydratedState>('queries');

/**
 * Creates a query client that is restored from SQLite and writes each query's data back.
 * A query with a finite `gcTime` is temporary, and is not stored.
 */
export async function loadQueryClient({
  database,
  scope,
  connection,
}: Pick<SessionCore, 'database' | 'scope' | 'connection'>): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The session's own connection replaces the global `onlineManager`: offline, a request fails at once
      // instead of pausing, and a reconnect invalidates every query.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && connection.isOnline() && isTransientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const state of Object.values(await database.read(queriesTable.selectAll))) {
    hydrate(queryClient, state);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, gcTime } = event.query;
    if (event.type === 'removed') {
      scope.runInBackground(database.write((sqlite) => queriesTable.deleteValues(sqlite, [queryHash])));
    } else if (event.type === 'updated' && event.action.type === 'success' && gcTime === Infinity) {
      const state = dehydrate(queryClient, {
        shouldDehydrateQuery: (query) => query.queryHash === queryHash,
        // A restored mutation never runs, so it would block every later mutation of its scope.
        shouldDehydrateMutation: () => false,
      });
      scope.runInBackground(database.write((sqlite) => queriesTable.saveValues(sqlite, { [queryHash]: state })));
    }
  });
  connection.onConnect(() => scope.runInBackground(queryClient.invalidateQueries()));
  scope.addCleanup(() => {
    unsubscribe();
    queryClient.clear();
  });
  return queryClient;
}
