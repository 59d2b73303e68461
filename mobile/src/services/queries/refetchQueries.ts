import type { QueryClient, QueryKey } from '@tanstack/query-core';

/** Invalidation alone keeps a query's first request, whose response may predate the change. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
