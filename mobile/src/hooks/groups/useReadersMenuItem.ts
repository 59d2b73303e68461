import { hasUserContent } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/Menu';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useChatState } from '@/hooks/chats/useChatState';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { selectConversation } from '@/stores/chatSelectors';

/** "Read by", for one's own stored message in a group that one is still in. */
export function useReadersMenuItem({ message, isOutgoing }: MessageItem): MenuItem | false {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { conversationId, seq } = message;
  const isMember = useChatState((state) => selectConversation(state, conversationId)?.group?.status === 'active');
  if (!isMember || !isOutgoing || seq === undefined || !hasUserContent(message)) {
    return false;
  }
  return {
    icon: 'done-all',
    label: t('groups.readers.title'),
    onPress: () => navigation.navigate('MessageReaders', { conversationId, seq }),
  };
}
