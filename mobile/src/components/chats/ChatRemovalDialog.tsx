import type { Conversation } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { ChatRemoval } from '@/hooks/chats/useChatMenuItems';
import { useConversationSettings } from '@/hooks/chats/useConversationSettings';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';

interface ChatRemovalDialogProps {
  conversation: Conversation;
  removal: ChatRemoval;
  onConfirmed?: () => void;
  onClose: () => void;
}

/** Confirms and runs "Clear history" or "Delete chat". */
export function ChatRemovalDialog({ conversation, removal, onConfirmed, onClose }: ChatRemovalDialogProps): ReactNode {
  const { t } = useTranslation();
  const name = useGetConversationTitle()(conversation);
  // A message that arrives while the dialog is open has not been seen, so it is not removed.
  const [initialConversation] = useState(conversation);
  const { clearHistory, deleteChat } = useConversationSettings(initialConversation);
  const isGroupMember = conversation.type === 'group' && conversation.canSend;

  function handleConfirm(): void {
    if (removal === 'clear') {
      clearHistory();
    } else {
      deleteChat();
    }
    onConfirmed?.();
  }

  return (
    <ConfirmDialog
      title={t(`chats.removal.${removal}.title`)}
      description={t(`chats.removal.${removal}.${isGroupMember ? 'groupDescription' : 'description'}`, { name })}
      confirmLabel={t(`chats.removal.${removal}.confirm`)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
