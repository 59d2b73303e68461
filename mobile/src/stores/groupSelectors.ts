import type { Conversation } from '@tern/protocol';
import { partition } from 'es-toolkit';

import {
  selectListedConversations,
  selectReadSeq,
  selectVisibleConversations,
  sortConversations,
} from './chatSelectors';
import type { ChatState } from './chatStore';

/** Ascending. Takes account of a read that the server has not confirmed yet. */
export function selectUnreadMentionSeqs(state: ChatState, conversation: Conversation): number[] {
  const readSeq = selectReadSeq(state, conversation);
  return conversation.group?.unreadMentionSeqs.filter((seq) => seq > readSeq) ?? [];
}

export function selectHasUnreadMention(state: ChatState, conversation: Conversation): boolean {
  return selectUnreadMentionSeqs(state, conversation).length > 0;
}

/** The groups in the assistant: those with an unread mention first, and otherwise in the order of a chat list. */
export function selectAssistantGroups(state: ChatState): Conversation[] {
  const routedGroups = selectVisibleConversations(state).filter((conversation) => conversation.mode === 'assistant');
  const listedGroups = sortConversations(routedGroups, state.outbox);
  return partition(listedGroups, (conversation) => selectHasUnreadMention(state, conversation)).flat();
}

/** The groups that can be moved into the assistant. */
export function selectUnroutedGroups(state: ChatState): Conversation[] {
  return selectListedConversations(state).filter(
    ({ group, mode }) => group?.status === 'active' && mode !== 'assistant',
  );
}
