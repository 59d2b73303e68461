import type { Conversation, ConversationSettingsUpdate } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';

interface ConversationSettingsActions {
  updateSettings: (update: ConversationSettingsUpdate) => void;
  /** Reads every message and removes the unread mark. */
  markRead: () => void;
  clearHistory: () => void;
  deleteChat: () => void;
}

/** Each action shows at once, and rolls back with a toast if the request fails. */
export function useConversationSettings({ id, lastSeq, isMarkedUnread }: Conversation): ConversationSettingsActions {
  const { conversationSettings, readPositions } = useSession();
  const showError = useShowError();

  function updateSettings(update: ConversationSettingsUpdate): void {
    conversationSettings.updateSettings(id, update).catch(showError);
  }

  function removeMessages(hidesConversation: boolean): void {
    conversationSettings.clearHistory(id, { throughSeq: lastSeq, hidesConversation }).catch(showError);
  }

  return {
    updateSettings,
    markRead() {
      readPositions.markRead(id, lastSeq);
      if (isMarkedUnread) {
        updateSettings({ isMarkedUnread: false });
      }
    },
    clearHistory: () => removeMessages(false),
    deleteChat: () => removeMessages(true),
  };
}
