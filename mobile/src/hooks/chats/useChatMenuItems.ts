import type { Conversation } from '@tern/protocol';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/Menu';
import { useUnreadCount } from '@/hooks/conversation/useConversation';

import { useConversationSettings } from './useConversationSettings';

export type ChatRemoval = 'clear' | 'delete';

export function useChatMenuItems(
  conversation: Conversation,
  confirmRemoval: (removal: ChatRemoval) => void,
): MenuItem[] {
  const { t } = useTranslation();
  const { updateSettings, markRead } = useConversationSettings(conversation);
  const { type, isPinned, isMarkedUnread, lastMessage } = conversation;
  const isMuted = conversation.mode === 'mute';
  const isInAssistant = conversation.mode === 'assistant';
  const isUnread = useUnreadCount(conversation) > 0 || isMarkedUnread;

  return compact<MenuItem | false>([
    {
      icon: isUnread ? 'mark-chat-read' : 'mark-chat-unread',
      label: t(isUnread ? 'chats.actions.markRead' : 'chats.actions.markUnread'),
      onPress: isUnread ? markRead : () => updateSettings({ isMarkedUnread: true }),
    },
    {
      icon: 'push-pin',
      label: t(isPinned ? 'chats.actions.unpin' : 'chats.actions.pin'),
      onPress: () => updateSettings({ isPinned: !isPinned }),
    },
    type !== 'self' && {
      icon: isMuted ? 'notifications' : 'notifications-off',
      label: t(isMuted ? 'chats.actions.unmute' : 'chats.actions.mute'),
      onPress: () => updateSettings({ mode: isMuted ? 'notify' : 'mute' }),
    },
    type === 'group' && {
      icon: isInAssistant ? 'outbox' : 'move-to-inbox',
      label: t(isInAssistant ? 'groups.assistant.moveOut' : 'groups.assistant.moveIn'),
      onPress: () => updateSettings({ mode: isInAssistant ? 'notify' : 'assistant' }),
    },
    lastMessage !== null && {
      icon: 'delete-sweep',
      label: t('chats.actions.clear'),
      onPress: () => confirmRemoval('clear'),
    },
    {
      icon: 'delete-outline',
      label: t('chats.actions.delete'),
      isDestructive: true,
      onPress: () => confirmRemoval('delete'),
    },
  ]);
}
