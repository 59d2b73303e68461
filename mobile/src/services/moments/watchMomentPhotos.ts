import { matchQuery } from '@tanstack/query-core';
import { difference, isEqual } from 'es-toolkit';
import PQueue from 'p-queue';

import { defineSetting } from '@/database/settings';

import { listCachedPhotoIds, MOMENTS_QUERY_KEY } from './momentCache';
import type { SessionCore } from '../session/SessionCore';
import { listAttachmentPaths } from '../transfers/createFileCache';
import type { Transfers } from '../transfers/loadTransfers';

/** The photos that were cached at the last sweep, which may have been in an earlier run of the app. */
const photoIdsSetting = defineSetting<string[]>('momentPhotoIds', []);

/** Deletes a photo's files once no cached post has it, as after the post was deleted or hidden from the user. */
export function watchMomentPhotos({ database, queryClient, scope }: SessionCore, transfers: Transfers): void {
  const sweeps = new PQueue({ concurrency: 1 });

  async function deleteUncachedPhotos(photoIds: string[]): Promise<void> {
    const previousPhotoIds = await photoIdsSetting.loadValue(database);
    if (!isEqual(photoIds, previousPhotoIds)) {
      await transfers.releaseFiles(difference(previousPhotoIds, photoIds).flatMap(listAttachmentPaths));
      await photoIdsSetting.saveValue(database, photoIds);
    }
  }

  function scheduleSweep(): void {
    // The end of the session empties the query cache, but its posts stay in SQLite.
    if (!scope.signal.aborted) {
      const photoIds = listCachedPhotoIds(queryClient);
      scope.runInBackground(sweeps.add(() => deleteUncachedPhotos(photoIds)));
    }
  }

  scheduleSweep();
  scope.addCleanup(
    queryClient.getQueryCache().subscribe((event) => {
      const hasDataChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
      if (hasDataChanged && matchQuery({ queryKey: MOMENTS_QUERY_KEY }, event.query)) {
        scheduleSweep();
      }
    }),
  );
}
