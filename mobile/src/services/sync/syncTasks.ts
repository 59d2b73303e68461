import type { HistoryPage, Message, ReadPosition } from '@tern/protocol';
import { pick } from 'es-toolkit';

import { selectOutboxEntries } from '@/stores/chatSelectors';

import { applyLiveMessage } from './applyLiveMessage';
import { commitCacheUpdate } from './commitCacheUpdate';
import { fetchCatchUp, fetchHistoryPage } from '../api/conversations';
import type { SessionCore } from '../session/SessionCore';

// Each task reads the cached state, then commits a new one, so it must run in its conversation's serial queue.

/** With `deletedSeqs`, the server first deletes those messages for the user. */
export async function runCatchUp(core: SessionCore, conversationId: string, deletedSeqs?: number[]): Promise<void> {
  const state = core.chatStore.getState();
  const synced = state.syncedConversations[conversationId];
  // The snapshot covers every message acknowledged before the request, also one that it does not list.
  const storedMessageIds = selectOutboxEntries(state, conversationId)
    .filter((entry) => entry.status === 'sent')
    .map((entry) => entry.message.id);

  const versions = synced ? pick(synced.conversation, ['changeVersion', 'historyVersion']) : null;
  const response = await fetchCatchUp(core.http, conversationId, { versions, deletedSeqs });

  await commitCacheUpdate(core, {
    conversation: response.conversation,
    oldestLoadedSeq: response.type === 'reset' ? getOldestLoadedSeq(response) : (synced?.oldestLoadedSeq ?? 0),
    messages: response.messages,
    isReset: response.type === 'reset',
    isCatchUp: true,
    deletedSeqs,
    storedMessageIds,
  });
}

/** Applies the changes that continue the cached version without a gap. Returns false if any remains. */
export async function applyLiveMessages(
  core: SessionCore,
  conversationId: string,
  messages: Message[],
): Promise<boolean> {
  const { syncedConversations, listEntries } = core.chatStore.getState();
  const synced = syncedConversations[conversationId];
  if (!synced || conversationId in listEntries) {
    return false;
  }

  let { conversation } = synced;
  const appliedMessages: Message[] = [];
  for (const message of messages) {
    if (message.changeVersion === conversation.changeVersion + 1) {
      conversation = applyLiveMessage(conversation, message, core.credentials.userId);
      appliedMessages.push(message);
    }
  }

  const coveredMessages = messages.filter((message) => message.changeVersion <= conversation.changeVersion);
  const storedMessageIds = coveredMessages.map((message) => message.id);
  await commitCacheUpdate(core, { ...synced, conversation, messages: appliedMessages, storedMessageIds });
  return coveredMessages.length === messages.length;
}

export async function applyPeerRead(core: SessionCore, { conversationId, seq }: ReadPosition): Promise<void> {
  const synced = core.chatStore.getState().syncedConversations[conversationId];
  if (synced && seq > (synced.conversation.peerReadSeq ?? Infinity)) {
    await commitCacheUpdate(core, {
      ...synced,
      conversation: { ...synced.conversation, peerReadSeq: seq },
      messages: [],
    });
  }
}

export async function loadHistoryPage(core: SessionCore, conversationId: string): Promise<void> {
  const synced = core.chatStore.getState().syncedConversations[conversationId];
  if (synced && synced.oldestLoadedSeq > 0) {
    const page = await fetchHistoryPage(core.http, conversationId, { beforeSeq: synced.oldestLoadedSeq });
    await commitCacheUpdate(core, { ...synced, oldestLoadedSeq: getOldestLoadedSeq(page), messages: page.messages });
  }
}

function getOldestLoadedSeq({ messages, hasOlderMessages }: HistoryPage): number {
  return hasOlderMessages ? (messages[0]?.seq ?? 0) : 0;
}
