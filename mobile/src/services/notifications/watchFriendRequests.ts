import type { FriendRequest } from '@tern/protocol';
import PQueue from 'p-queue';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';

import { fetchFriendRequests } from '../api/friends';
import { FRIEND_REQUESTS_QUERY_KEY } from '../queries/queryKeys';
import type { SessionCore } from '../session/SessionCore';

function filterOpenRequests(requests: FriendRequest[]): FriendRequest[] {
  return requests.filter(({ direction, status }) => direction === 'received' && status === 'pending');
}

/** Reports each request that arrives while the app runs, and dismisses the notification of one that is closed. */
export function watchFriendRequests(
  { adapters, connection, http, queryClient, scope }: SessionCore,
  onNewRequest: (request: FriendRequest) => Promise<void>,
): Unsubscribe {
  const queue = new PQueue({ concurrency: 1 });
  let handledRequests: FriendRequest[] = [];

  async function dismissClosedRequests(): Promise<void> {
    const shownTargets = await adapters.notifications.listShownTargets();
    const requestTargets = shownTargets.filter((target) => target.type === 'friendRequest');
    const openRequests = requestTargets.length > 0 ? filterOpenRequests(await fetchFriendRequests(http)) : [];
    for (const target of requestTargets) {
      if (!openRequests.some(({ user }) => user.id === target.userId)) {
        await adapters.notifications.dismissNotification(target);
      }
    }
  }

  async function reportNewRequests(cachedRequests: FriendRequest[]): Promise<void> {
    const knownIds = new Set([...cachedRequests, ...handledRequests].map((request) => request.id));
    handledRequests = filterOpenRequests(await fetchFriendRequests(http));

    for (const request of handledRequests.filter(({ id }) => !knownIds.has(id))) {
      await onNewRequest(request);
    }
  }

  const subscriptions = [
    connection.onEvent('friend-requests:changed', () => {
      const cachedRequests = filterOpenRequests(queryClient.getQueryData(FRIEND_REQUESTS_QUERY_KEY) ?? []);
      scope.runInBackground(queue.addAll([dismissClosedRequests, () => reportNewRequests(cachedRequests)]));
    }),
    connection.onConnect(() => scope.runInBackground(queue.add(dismissClosedRequests))),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
