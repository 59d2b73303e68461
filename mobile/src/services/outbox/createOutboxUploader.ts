import { ApiError, type Attachment } from '@tern/protocol';

import type { DisplayedMessage } from '@/database/outbox';

import { deleteOutboxEntry, failOutboxEntry, renewDeadlines, updateOutboxEntries } from './outboxEntries';
import { isUploading } from './outboxOrder';
import type { SessionCore } from '../session/SessionCore';
import type { Transfers } from '../transfers/loadTransfers';
import { TransferCancelledError } from '../transfers/TransferCancelledError';

/** Returns a function that starts or resumes the upload of every entry that needs one. */
export function createOutboxUploader(core: SessionCore, transfers: Transfers, flushOutbox: () => void): () => void {
  const { chatStore, scope } = core;
  const runningMessageIds = new Set<string>();

  async function handleUploadError(messageId: string, error: unknown): Promise<void> {
    if (error instanceof TransferCancelledError) {
      await deleteOutboxEntry(core, messageId);
      return;
    }
    failOutboxEntry(core, messageId, error);
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }

  async function runUpload({ id, conversationId }: DisplayedMessage, upload: Attachment): Promise<void> {
    runningMessageIds.add(id);
    try {
      await transfers.uploadAttachment(upload);
      updateOutboxEntries(core, (entry) => entry.message.id === id, { isUploaded: true });
    } catch (error) {
      // The entry stays `sending`, so the next session resumes it.
      if (scope.signal.aborted) {
        return;
      }
      scope.runInBackground(handleUploadError(id, error));
    }
    runningMessageIds.delete(id);
    renewDeadlines(core, conversationId);
    flushOutbox();
  }

  return function startUploads() {
    for (const { message, upload } of chatStore.getState().outbox.filter(isUploading)) {
      if (upload && !runningMessageIds.has(message.id)) {
        scope.runInBackground(runUpload(message, upload));
      }
    }
  };
}
