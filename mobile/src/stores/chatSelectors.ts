import type { Conversation } from '@tern/protocol';
import { orderBy, sumBy } from 'es-toolkit';

import type { DisplayedMessage, OutboxEntry } from '@/database/outbox';

import type { ChatState } from './chatStore';

export type MessageStatus = OutboxEntry['status'] | 'read';

export function selectConversation(state: ChatState, conversationId: string): Conversation | undefined {
  const conversation = state.listEntries[conversationId] ?? state.syncedConversations[conversationId]?.conversation;
  const overrides = state.conversationOverrides.filter((override) => override.conversationId === conversationId);
  return conversation && overrides.reduce((result, { applyChange }) => applyChange(result), conversation);
}

export function selectAllConversations(state: ChatState): Conversation[] {
  const conversationIds = new Set([...Object.keys(state.syncedConversations), ...Object.keys(state.listEntries)]);
  return Array.from(conversationIds).flatMap((conversationId) => selectConversation(state, conversationId) ?? []);
}

/** The conversations that belong in a chat list: the pinned ones first, then by latest activity. */
export function selectListedConversations(state: ChatState): Conversation[] {
  const unsentTimes = new Map(state.outbox.map(({ message }) => [message.conversationId, message.createdAt]));

  function getActivityTime({ id, lastMessage, lastClearedMessageAt, createdAt }: Conversation): number {
    return Math.max(lastMessage?.createdAt ?? lastClearedMessageAt ?? createdAt, unsentTimes.get(id) ?? 0);
  }

  const listedConversations = selectAllConversations(state).filter(
    ({ id, isHidden, lastMessage }) => !isHidden || lastMessage !== null || unsentTimes.has(id) || id in state.drafts,
  );
  return orderBy(listedConversations, ['isPinned', getActivityTime], ['desc', 'desc']);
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

/** Changes whenever an existing message is recalled, edited, reacted to or removed, but not with a new message. */
export function selectRevisionCount({ syncedConversations }: ChatState): number {
  return sumBy(
    Object.values(syncedConversations),
    ({ conversation }) => conversation.changeVersion - conversation.lastSeq + conversation.historyVersion,
  );
}
