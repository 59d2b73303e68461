import PQueue from 'p-queue';

import { deleteReleasedAttachments, selectReleasedAttachments } from '@/database/storedFiles';

import { listAttachmentPaths } from './createFileCache';
import type { SessionCore } from '../session/SessionCore';

/** Deletes the file of a recalled or deleted message, once no cached or unsent message has the same attachment. */
export function watchReleasedAttachments(
  { chatStore, database, scope }: SessionCore,
  releaseFiles: (paths: string[]) => Promise<void>,
): void {
  const sweeps = new PQueue({ concurrency: 1 });

  async function deleteReleasedFiles(): Promise<void> {
    const releasedAttachments = await database.read(selectReleasedAttachments);
    const lastRowId = releasedAttachments.at(-1)?.rowId;
    if (lastRowId === undefined) {
      return;
    }
    const unreferencedAttachments = releasedAttachments.filter((attachment) => !attachment.isReferenced);
    await releaseFiles(unreferencedAttachments.flatMap((attachment) => listAttachmentPaths(attachment.id)));
    await database.write((connection) => deleteReleasedAttachments(connection, lastRowId));
  }

  function scheduleSweep(): void {
    if (sweeps.size === 0 && !scope.signal.aborted) {
      scope.runInBackground(sweeps.add(deleteReleasedFiles));
    }
  }

  scheduleSweep();
  scope.addCleanup(
    chatStore.subscribe((state, previousState) => {
      const hasOutboxShrunk = state.outbox.length < previousState.outbox.length;
      if (hasOutboxShrunk || state.syncedConversations !== previousState.syncedConversations) {
        scheduleSweep();
      }
    }),
  );
}
