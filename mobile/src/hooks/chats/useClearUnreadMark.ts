import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { selectConversation } from '@/stores/chatSelectors';

/** Opening a conversation ends "Mark as unread". A mark that another device sets while it is open stays. */
export function useClearUnreadMark(conversationId: string): void {
  const { chatStore, conversationSettings, scope } = useSession();
  const isOnline = useConnectionStatus() === 'online';
  useEffect(() => {
    if (isOnline && selectConversation(chatStore.getState(), conversationId)?.isMarkedUnread) {
      scope.runInBackground(conversationSettings.updateSettings(conversationId, { isMarkedUnread: false }));
    }
  }, [chatStore, conversationId, conversationSettings, isOnline, scope]);
}
