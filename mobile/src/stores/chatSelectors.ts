import type { Conversation } from '@tern/protocol';
import { orderBy, sumBy } from 'es-toolkit';

import type { DisplayedMessage, OutboxEntry } from '@/database/outbox';

import type { ChatState } from './chatStore';

export type MessageStatus = OutboxEntry['status'] | 'read';

function applyOverrides({ conversationOverrides }: ChatState, conversation: Conversation): Conversation {
  return conversationOverrides.reduce(
    (result, { conversationId, applyChange }) => (conversationId === conversation.id ? applyChange(result) : result),
    conversation,
  );
}

/** The conversation without optimistic changes. */
export function selectStoredConversation(state: ChatState, conversationId: string): Conversation | undefined {
  return state.listEntries[conversationId] ?? state.syncedConversations[conversationId]?.conversation;
}

export function selectConversation(state: ChatState, conversationId: string): Conversation | undefined {
  const conversation = selectStoredConversation(state, conversationId);
  return conversation && applyOverrides(state, conversation);
}

export function selectAllConversations(state: ChatState): Conversation[] {
  const currentConversations = Object.values(state.syncedConversations)
    .map(({ conversation }) => conversation)
    .filter(({ id }) => !(id in state.listEntries));
  return [...currentConversations, ...Object.values(state.listEntries)].map((conversation) =>
    applyOverrides(state, conversation),
  );
}

/** The conversations that belong in a chat list, in no particular order. */
export function selectVisibleConversations(state: ChatState): Conversation[] {
  return selectAllConversations(state).filter(
    ({ id, isHidden, lastMessage }) =>
      !isHidden || lastMessage !== null || id in state.drafts || selectOutboxEntries(state, id).length > 0,
  );
}

/** The pinned ones first, then by latest activity. Ties go by id, so that a catch-up cannot reorder them. */
export function sortConversations(conversations: Conversation[], outbox: OutboxEntry[]): Conversation[] {
  const unsentTimes = new Map(outbox.map(({ message }) => [message.conversationId, message.createdAt]));

  function getActivityTime({ id, lastMessage, lastClearedMessageAt, createdAt }: Conversation): number {
    return Math.max(lastMessage?.createdAt ?? lastClearedMessageAt ?? createdAt, unsentTimes.get(id) ?? 0);
  }

  return orderBy(conversations, ['isPinned', getActivityTime, 'id'], ['desc']);
}

export function selectListedConversations(state: ChatState): Conversation[] {
  return sortConversations(selectVisibleConversations(state), state.outbox);
}

/** The read position, including a read that the server has not confirmed yet. */
export function selectReadSeq(state: ChatState, conversation: Conversation): number {
  return Math.max(conversation.lastReadSeq, state.pendingReadSeqs[conversation.id] ?? 0);
}

export function selectUnreadCount(state: ChatState, conversation: Conversation): number {
  const seqCountAfterRead = (conversation.lastMessage?.seq ?? 0) - selectReadSeq(state, conversation);
  return Math.max(0, Math.min(conversation.unreadCount, seqCountAfterRead));
}

/** The count on the Chats tab and the app icon, which leaves out muted and assistant conversations. */
export function selectBadgeCount(state: ChatState): number {
  const notifyingConversations = selectAllConversations(state).filter((conversation) => conversation.mode === 'notify');
  return sumBy(notifyingConversations, (conversation) =>
    Math.max(selectUnreadCount(state, conversation), conversation.isMarkedUnread ? 1 : 0),
  );
}

export function selectOutboxEntries(state: ChatState, conversationId: string): OutboxEntry[] {
  return state.outbox.filter((entry) => entry.message.conversationId === conversationId);
}

/** The status of one's own message after the server has stored it. */
export function getDeliveryStatus({ seq }: DisplayedMessage, peerReadSeq: number | null): MessageStatus {
  return seq !== undefined && peerReadSeq !== null && seq <= peerReadSeq ? 'read' : 'sent';
}

/** Changes whenever a message of the conversation may have changed. */
export function selectCacheVersion(state: ChatState, conversationId: string): string {
  const conversation = state.syncedConversations[conversationId]?.conversation;
  return `${conversation?.historyVersion}:${conversation?.changeVersion}`;
}

/** Changes whenever an existing message is recalled, edited, reacted to or removed, but not with a new message. */
export function selectConversationRevisionCount(state: ChatState, conversationId: string): number {
  const conversation = state.syncedConversations[conversationId]?.conversation;
  return conversation ? conversation.changeVersion - conversation.lastSeq + conversation.historyVersion : 0;
}

export function selectRevisionCount(state: ChatState): number {
  return sumBy(Object.keys(state.syncedConversations), (id) => selectConversationRevisionCount(state, id));
}
