import {
  ACK_TIMEOUT_MS,
  type Attachment,
  type AttachmentContent,
  type AttachmentKind,
  type MessageContent,
} from '@tern/protocol';

import type { LocalFile } from '@/adapters/Files';

import { createOutboxSender } from './createOutboxSender';
import { createOutboxUploader } from './createOutboxUploader';
import { addOutboxEntry, deleteOutboxEntry, renewDeadlines, updateOutboxEntries } from './outboxEntries';
import { watchOutboxDeadlines } from './watchOutboxDeadlines';
import type { SessionCore } from '../session/SessionCore';
import type { ConversationSync } from '../sync/createConversationSync';
import type { Transfers } from '../transfers/loadTransfers';

export interface AttachmentOptions {
  /** The caption. */
  body?: string;
  details?: Omit<AttachmentContent['details'], 'attachment'>;
}

/** Each way of sending resolves with the message's id once it is stored on the phone. */
export interface Outbox {
  /** An attachment in `content` must be on the server already, as a forwarded one is. */
  sendMessage: (conversationId: string, content: MessageContent) => Promise<string>;
  /** Imports `file`, and sends it after its upload. Rejects with an ApiError if it is empty or too large. */
  sendAttachment: (
    conversationId: string,
    input: AttachmentOptions & { kind: AttachmentKind; file: LocalFile },
  ) => Promise<string>;
  /** Like `sendAttachment`, for the result of `transfers.importFile`. */
  sendImportedFile: (conversationId: string, attachment: Attachment, options?: AttachmentOptions) => Promise<string>;
  /** Sends the failed messages of one conversation, or of all, again: in order, and with the same ids. */
  retryFailedMessages: (conversationId?: string) => void;
  cancelMessage: (messageId: string) => Promise<void>;
}

export function createOutbox(core: SessionCore, sync: ConversationSync, transfers: Transfers): Outbox {
  const { clock, crypto } = core.adapters;
  const flushOutbox = createOutboxSender(core, sync);
  const startUploads = createOutboxUploader(core, transfers, flushOutbox);
  watchOutboxDeadlines(core);
  startUploads();

  async function enqueueMessage(conversationId: string, content: MessageContent, upload?: Attachment): Promise<string> {
    const id = crypto.createUuid();
    await addOutboxEntry(core, {
      message: { ...content, id, conversationId, senderId: core.credentials.userId, createdAt: core.getServerTime() },
      content,
      upload,
      status: 'sending',
      deadlineAt: clock.now() + ACK_TIMEOUT_MS,
    });
    startUploads();
    flushOutbox();
    return id;
  }

  function sendImportedFile(
    conversationId: string,
    attachment: Attachment,
    { body, details }: AttachmentOptions = {},
  ): Promise<string> {
    const content = { kind: attachment.kind, body: body?.trim() || undefined, details: { ...details, attachment } };
    return enqueueMessage(conversationId, content, attachment);
  }

  return {
    sendMessage: (conversationId, content) => enqueueMessage(conversationId, content),
    sendAttachment: async (conversationId, { kind, file, ...options }) =>
      sendImportedFile(conversationId, await transfers.importFile(file, kind), options),
    sendImportedFile,
    retryFailedMessages(conversationId) {
      updateOutboxEntries(
        core,
        ({ status, message }) => status === 'failed' && (!conversationId || message.conversationId === conversationId),
        { status: 'sending', deadlineAt: clock.now() + ACK_TIMEOUT_MS, isUploaded: false, errorCode: undefined },
      );
      startUploads();
      flushOutbox();
    },
    async cancelMessage(messageId) {
      const entry = core.chatStore.getState().outbox.find(({ message }) => message.id === messageId);
      if (entry?.upload) {
        // The deadlines of the messages that waited for this upload may have passed.
        renewDeadlines(core, entry.message.conversationId);
      }
      await Promise.all([deleteOutboxEntry(core, messageId), entry?.upload && transfers.deleteFile(entry.upload.id)]);
      flushOutbox();
    },
  };
}
