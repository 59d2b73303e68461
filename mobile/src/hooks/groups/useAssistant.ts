import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Conversation } from '@tern/protocol';
import { sumBy } from 'es-toolkit';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { useChatState } from '@/hooks/chats/useChatState';
import { routeGroupsToAssistant } from '@/services/api/groups';
import { selectUnreadCount } from '@/stores/chatSelectors';
import { selectAssistantGroups, selectHasUnreadMention, selectUnroutedGroups } from '@/stores/groupSelectors';

interface AssistantSummary {
  /** The first unread group, or else the first group. */
  leadingGroup: Conversation | undefined;
  unreadGroupCount: number;
  unreadCount: number;
  hasMention: boolean;
  /** The time of the newest message in any of the groups, or 0. */
  lastMessageAt: number;
}

export function useAssistantGroups(): Conversation[] {
  return useChatState(selectAssistantGroups);
}

export function useUnroutedGroups(): Conversation[] {
  return useChatState(selectUnroutedGroups);
}

export function useAssistantSummary(): AssistantSummary {
  return useChatState((state) => {
    const groups = selectAssistantGroups(state);
    const unreadGroups = groups.filter((group) => group.isMarkedUnread || selectUnreadCount(state, group) > 0);
    return {
      leadingGroup: unreadGroups[0] ?? groups[0],
      unreadGroupCount: unreadGroups.length,
      unreadCount: sumBy(unreadGroups, (group) => Math.max(selectUnreadCount(state, group), 1)),
      hasMention: groups.some((group) => selectHasUnreadMention(state, group)),
      lastMessageAt: Math.max(0, ...groups.map((group) => group.lastMessage?.createdAt ?? 0)),
    };
  });
}

export function useMarkAssistantRead(): () => void {
  const { chatStore, conversationSettings, readPositions } = useSession();
  const showError = useShowError();
  return () => {
    for (const { id, lastSeq, isMarkedUnread } of selectAssistantGroups(chatStore.getState())) {
      readPositions.markRead(id, lastSeq);
      if (isMarkedUnread) {
        conversationSettings.updateSettings(id, { isMarkedUnread: false }).catch(showError);
      }
    }
  };
}

/** `mutate` takes the conversation ids. */
export function useRouteGroups(): UseMutationResult<void, Error, string[]> {
  const { http, sync } = useSession();
  return useMutation({
    async mutationFn(conversationIds: string[]) {
      await routeGroupsToAssistant(http, conversationIds);
      await Promise.all(conversationIds.map((conversationId) => sync.catchUp(conversationId)));
    },
    onError: useShowError(),
  });
}
