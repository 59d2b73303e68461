import type { ClearHistoryRequest, Conversation, ConversationSettingsUpdate } from '@tern/protocol';
import { memoize } from 'es-toolkit';
import PQueue from 'p-queue';

import { selectOutboxEntries } from '@/stores/chatSelectors';
import type { ConversationOverride } from '@/stores/chatStore';

import { saveDraft } from './saveDraft';
import { clearConversationHistory, updateConversationSettings } from '../api/conversationSettings';
import type { Outbox } from '../outbox/createOutbox';
import type { SessionCore } from '../session/SessionCore';
import type { ConversationSync } from '../sync/createConversationSync';
import type { VoiceDrafts } from '../voice/createVoiceDrafts';

/** Each change shows at once. If its promise rejects, it has been rolled back. */
export interface ConversationSettings {
  updateSettings: (conversationId: string, update: ConversationSettingsUpdate) => Promise<void>;
  /** Also cancels the conversation's unsent messages, and deletes the drafts of a conversation that it hides. */
  clearHistory: (conversationId: string, request: ClearHistoryRequest) => Promise<void>;
}

function applyClear(conversation: Conversation, { throughSeq, hidesConversation }: ClearHistoryRequest): Conversation {
  if (conversation.lastSeq > throughSeq) {
    return conversation;
  }
  return {
    ...conversation,
    lastMessage: null,
    lastClearedMessageAt: conversation.lastMessage?.createdAt ?? conversation.lastClearedMessageAt,
    isMarkedUnread: false,
    isHidden: hidesConversation,
  };
}

export function createConversationSettings(
  core: SessionCore,
  sync: ConversationSync,
  outbox: Outbox,
  voiceDrafts: VoiceDrafts,
): ConversationSettings {
  const { chatStore, http } = core;
  // Requests leave in order, so that the last of two quick toggles wins on the server too.
  const requestQueue = new PQueue({ concurrency: 1 });

  async function runOptimistically(
    conversationId: string,
    applyChange: ConversationOverride['applyChange'],
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    const override = { conversationId, applyChange: memoize(applyChange) };
    chatStore.setState((state) => ({ conversationOverrides: [...state.conversationOverrides, override] }));
    try {
      await requestQueue.add(sendRequest);
      await sync.catchUp(conversationId);
    } finally {
      chatStore.setState((state) => ({
        conversationOverrides: state.conversationOverrides.filter((other) => other !== override),
      }));
    }
  }

  return {
    updateSettings: (conversationId, update) =>
      runOptimistically(
        conversationId,
        (conversation) => ({ ...conversation, ...update }),
        () => updateConversationSettings(http, conversationId, update),
      ),

    clearHistory(conversationId, request) {
      const unsentEntries = selectOutboxEntries(chatStore.getState(), conversationId);
      return runOptimistically(
        conversationId,
        (conversation) => applyClear(conversation, request),
        async () => {
          await clearConversationHistory(http, conversationId, request);
          await Promise.all(unsentEntries.map((entry) => outbox.cancelMessage(entry.message.id)));
          if (request.hidesConversation) {
            saveDraft(core, conversationId, { text: '', replyToSeq: undefined });
            await voiceDrafts.deleteDraft(conversationId);
          }
        },
      );
    },
  };
}
