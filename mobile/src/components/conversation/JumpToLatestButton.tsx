import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JumpToMentionButton } from '@/components/groups/JumpToMentionButton';
import { Badge } from '@/components/ui/Badge';
import { useUnreadCount } from '@/hooks/conversation/useConversation';

import { JumpButton } from './JumpButton';

interface JumpToLatestButtonProps {
  conversation: Conversation;
  onPress: () => void;
}

export function JumpToLatestButton({ conversation, onPress }: JumpToLatestButtonProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount(conversation);
  return (
    <KeyboardStickyView
      offset={{ opened: useSafeAreaInsets().bottom }}
      style={{ position: 'absolute', bottom: 12, end: 12, gap: 18 }}
    >
      <JumpToMentionButton conversation={conversation} />
      <JumpButton icon="keyboard-arrow-down" label={t('conversation.jumpToLatest')} onPress={onPress}>
        <Badge count={unreadCount} label={t('chats.unreadCount', { count: unreadCount })} />
      </JumpButton>
    </KeyboardStickyView>
  );
}
