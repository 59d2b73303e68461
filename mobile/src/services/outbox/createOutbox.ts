import { ACK_TIMEOUT_MS, type MessageContent } from '@tern/protocol';

import { createOutboxSender } from './createOutboxSender';
import { addOutboxEntry, deleteOutboxEntry, updateOutboxEntries } from './outboxEntries';
import { watchOutboxDeadlines } from './watchOutboxDeadlines';
import type { SessionCore } from '../session/SessionCore';
import type { ConversationSync } from '../sync/createConversationSync';

export interface Outbox {
  /** Resolves with the message's id once it is stored on the phone. */
  sendMessage: (conversationId: string, content: MessageContent) => Promise<string>;
  /** Sends the failed messages of one conversation, or of all, again: in order, and with the same ids. */
  retryFailedMessages: (conversationId?: string) => void;
  cancelMessage: (messageId: string) => Promise<void>;
}

export function createOutbox(core: SessionCore, sync: ConversationSync): Outbox {
  const { clock, crypto } = core.adapters;
  const flushOutbox = createOutboxSender(core, sync);
  watchOutboxDeadlines(core);

  return {
    async sendMessage(conversationId, content) {
      const id = crypto.createUuid();
      await addOutboxEntry(core, {
        message: { ...content, id, conversationId, senderId: core.credentials.userId, createdAt: core.getServerTime() },
        content,
        status: 'sending',
        deadlineAt: clock.now() + ACK_TIMEOUT_MS,
      });
      flushOutbox();
      return id;
    },
    retryFailedMessages(conversationId) {
      updateOutboxEntries(
        core,
        ({ status, message }) => status === 'failed' && (!conversationId || message.conversationId === conversationId),
        { status: 'sending', deadlineAt: clock.now() + ACK_TIMEOUT_MS },
      );
      flushOutbox();
    },
    cancelMessage: (messageId) => deleteOutboxEntry(core, messageId),
  };
}
