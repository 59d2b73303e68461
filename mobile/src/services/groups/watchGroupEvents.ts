import type { QueryKey } from '@tanstack/query-core';
import { getMentionedUserIds, type Message } from '@tern/protocol';

import { selectConversation } from '@/stores/chatSelectors';

import type { SessionCore } from '../session/SessionCore';
import type { ConversationSync } from '../sync/createConversationSync';

export function getMembersQueryKey(conversationId: string): QueryKey {
  return ['groupMembers', conversationId];
}

/** A live message carries no group summary, so one that changes the summary causes a catch-up. */
export function watchGroupEvents(core: SessionCore, sync: ConversationSync): void {
  const { chatStore, connection, credentials, queryClient, scope } = core;

  function affectsMentions(message: Message): boolean {
    const group = selectConversation(chatStore.getState(), message.conversationId)?.group;
    return (
      Boolean(group?.unreadMentionSeqs.includes(message.seq)) ||
      getMentionedUserIds(message).includes(credentials.userId)
    );
  }

  connection.onEvent('messages:changed', (messages) => {
    const notice = messages.find((message) => message.kind === 'system');
    if (notice) {
      scope.runInBackground(queryClient.invalidateQueries({ queryKey: getMembersQueryKey(notice.conversationId) }));
    }
    const summaryChange = notice ?? messages.find(affectsMentions);
    if (summaryChange) {
      scope.runInBackground(sync.catchUp(summaryChange.conversationId));
    }
  });
}
