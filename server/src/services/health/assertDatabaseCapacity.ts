import { ApiError } from '@tern/protocol';

import type { BaseContext } from '../context';

const MAX_WAITING_QUERY_COUNT = 2000;
const RETRY_AFTER_SECONDS = 2;

/** Refuses new work while the database is stalled or overloaded, so that waiting requests cannot fill the memory. */
export function assertDatabaseCapacity({ database }: BaseContext): void {
  if (database.$client.waitingCount >= MAX_WAITING_QUERY_COUNT) {
    throw new ApiError(
      'server_busy',
      `${MAX_WAITING_QUERY_COUNT} queries are waiting for the database`,
      RETRY_AFTER_SECONDS,
    );
  }
}
