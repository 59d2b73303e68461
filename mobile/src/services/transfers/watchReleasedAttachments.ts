import { compact } from 'es-toolkit';
import PQueue from 'p-queue';

import { deleteReleasedAttachments, selectReleasedAttachments } from '@/database/storedFiles';

import { listAttachmentPaths, type FileCache } from './createFileCache';
import type { SessionCore } from '../session/SessionCore';

/** The paths of files that an unsent message may still have to upload. */
export function getOutboxPaths({ chatStore }: SessionCore): Set<string> {
  const attachmentIds = compact(chatStore.getState().outbox.map((entry) => entry.message.details?.attachment?.id));
  return new Set(attachmentIds.flatMap(listAttachmentPaths));
}

/** Deletes the file of a recalled or deleted message, once no cached or unsent message has the same attachment. */
export function watchReleasedAttachments(core: SessionCore, cache: FileCache): void {
  const { chatStore, database, scope } = core;
  const sweeps = new PQueue({ concurrency: 1 });

  async function deleteReleasedFiles(): Promise<void> {
    const releasedAttachments = await database.read(selectReleasedAttachments);
    const lastRowId = releasedAttachments.at(-1)?.rowId;
    if (lastRowId === undefined) {
      return;
    }
    const outboxPaths = getOutboxPaths(core);
    const unusedPaths = releasedAttachments
      .filter((attachment) => !attachment.isReferenced)
      .flatMap((attachment) => listAttachmentPaths(attachment.id))
      .filter((path) => !outboxPaths.has(path) && !cache.store.getState().files[path]?.isKept);
    await cache.deleteFiles(unusedPaths);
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
      if (state.syncedConversations !== previousState.syncedConversations) {
        scheduleSweep();
      }
    }),
  );
}
