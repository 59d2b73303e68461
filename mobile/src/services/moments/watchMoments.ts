import {
  findListedMoment,
  getMomentKey,
  getMomentListKey,
  MOMENT_ACTIVITY_QUERY_KEY,
  MOMENT_LISTS_QUERY_KEY,
  MOMENT_TIMELINES_QUERY_KEY,
  trimCachedPages,
  updateCachedMoment,
} from './momentCache';
import { refreshMoment } from './momentQueries';
import type { SessionCore } from '../session/SessionCore';

/** How many pages of each list are kept over a restart, for reading offline. */
const RESTORED_PAGE_COUNT = 3;

/** Keeps cached posts current. An event about one post never fetches a whole list. */
export function watchMoments(core: SessionCore): void {
  const { connection, credentials, queryClient, scope } = core;
  trimCachedPages(queryClient, MOMENT_LISTS_QUERY_KEY, RESTORED_PAGE_COUNT);
  trimCachedPages(queryClient, MOMENT_ACTIVITY_QUERY_KEY, RESTORED_PAGE_COUNT);

  /** A timeline that is not open is not fetched again, so it would keep posts that were deleted or hidden since. */
  function removeClosedTimelines(): void {
    queryClient.removeQueries({ queryKey: MOMENT_TIMELINES_QUERY_KEY, type: 'inactive' });
  }

  connection.onConnect(removeClosedTimelines);
  connection.onEvent('contacts:changed', removeClosedTimelines);

  connection.onEvent('moment:posted', ({ authorId }) => {
    // The feed loads a friend's post only while the user is at its top; see useNewMoments.
    const queryKey = authorId === credentials.userId ? MOMENT_LISTS_QUERY_KEY : getMomentListKey(authorId);
    scope.runInBackground(queryClient.invalidateQueries({ queryKey }));
  });

  connection.onEvent('moment:deleted', ({ momentId }) => updateCachedMoment(queryClient, momentId, () => null));

  connection.onEvent('moment:changed', ({ momentId }) => {
    const momentKey = getMomentKey(momentId);
    const isCached = Boolean(queryClient.getQueryState(momentKey) ?? findListedMoment(queryClient, momentId));
    // A pending like refreshes the post itself when it has settled.
    if (isCached && queryClient.isMutating({ mutationKey: momentKey }) === 0) {
      scope.runInBackground(refreshMoment(core, momentId));
    }
  });
}
