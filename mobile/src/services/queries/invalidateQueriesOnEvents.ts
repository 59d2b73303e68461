import type { QueryKey } from '@tanstack/query-core';
import type { ServerEventName } from '@tern/protocol';

import { ACCOUNT_QUERY_KEY, CONTACTS_QUERY_KEY, FRIEND_REQUESTS_QUERY_KEY, PROFILES_QUERY_KEY } from './queryKeys';
import { refetchQueries } from './refetchQueries';
import { DEVICE_TRANSFERS_QUERY_KEY, DEVICES_QUERY_KEY } from '../devices/deviceQueryKeys';
import { MOMENT_ACTIVITY_QUERY_KEY, MOMENT_STATUS_QUERY_KEY, MOMENTS_QUERY_KEY } from '../moments/momentCache';
import type { SessionCore } from '../session/SessionCore';

const INVALIDATIONS: [ServerEventName, QueryKey][] = [
  ['account:changed', ACCOUNT_QUERY_KEY],
  ['devices:changed', DEVICES_QUERY_KEY],
  ['device-transfers:changed', DEVICE_TRANSFERS_QUERY_KEY],
  ['contacts:changed', CONTACTS_QUERY_KEY],
  ['profile:changed', PROFILES_QUERY_KEY],
  ['friend-requests:changed', FRIEND_REQUESTS_QUERY_KEY],
  ['contacts:changed', MOMENTS_QUERY_KEY],
  ['moment:posted', MOMENT_STATUS_QUERY_KEY],
  ['moment:deleted', MOMENT_STATUS_QUERY_KEY],
  ['moment:deleted', MOMENT_ACTIVITY_QUERY_KEY],
  ['moment-activity:changed', MOMENT_STATUS_QUERY_KEY],
  ['moment-activity:changed', MOMENT_ACTIVITY_QUERY_KEY],
  ['moments:read', MOMENT_STATUS_QUERY_KEY],
];

export function invalidateQueriesOnEvents({ connection, queryClient, scope }: SessionCore): void {
  for (const [eventName, queryKey] of INVALIDATIONS) {
    connection.onEvent(eventName, () => scope.runInBackground(refetchQueries(queryClient, queryKey)));
  }
}
