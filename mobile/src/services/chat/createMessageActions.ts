import { createTextContent, replaceReaction, type Message, type MessageReference } from '@tern/protocol';
import { pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PendingChanges } from '@/stores/pendingChanges';

import type { SessionCore } from '../session/SessionCore';
import type { ConversationSync } from '../sync/createConversationSync';

const REMOVED_CONTENT = { body: undefined, details: undefined, reactions: undefined, editedAt: undefined };

/** Each action shows its result in `store` at once. If the request fails, it rolls back and rejects. */
export interface MessageActions {
  store: StoreApi<PendingChanges>;
  recallMessage: (message: Message) => Promise<void>;
  editMessage: (message: Message, body: string) => Promise<void>;
  /** A null `emoji` removes the user's reaction. */
  setReaction: (message: Message, emoji: string | null) => Promise<void>;
  deleteMessages: (conversationId: string, messages: Message[]) => Promise<void>;
}

function getReference(message: Message): MessageReference {
  return pick(message, ['conversationId', 'seq']);
}

export function createMessageActions(
  { connection, credentials, getServerTime }: SessionCore,
  sync: ConversationSync,
): MessageActions {
  const store = createStore<PendingChanges>(() => ({}));

  async function showExpectedChange(
    { id, changeVersion }: Message,
    fields: Partial<Message> | null,
    request: Promise<unknown>,
  ): Promise<void> {
    const earlierChange = store.getState()[id];
    const earlierFields = earlierChange?.changeVersion === changeVersion ? earlierChange : {};
    store.setState({ [id]: fields && { ...earlierFields, ...fields, changeVersion } });
    try {
      await request;
    } catch (error) {
      store.setState({ [id]: undefined });
      throw error;
    }
  }

  return {
    store,
    recallMessage: (message) =>
      showExpectedChange(
        message,
        { ...REMOVED_CONTENT, recalledAt: getServerTime() },
        connection.sendEvent('message:recall', getReference(message)),
      ),
    editMessage: (message, body) =>
      showExpectedChange(
        message,
        { ...createTextContent(body), editedAt: getServerTime() },
        connection.sendEvent('message:edit', { ...getReference(message), body }),
      ),
    setReaction: (message, emoji) =>
      showExpectedChange(
        message,
        { reactions: replaceReaction(message, credentials.userId, emoji) },
        connection.sendEvent('message:react', { ...getReference(message), emoji }),
      ),
    async deleteMessages(conversationId, messages) {
      const seqs = messages.map((message) => message.seq);
      const request = sync.deleteMessages(conversationId, seqs);
      await Promise.all(messages.map((message) => showExpectedChange(message, null, request)));
    },
  };
}
