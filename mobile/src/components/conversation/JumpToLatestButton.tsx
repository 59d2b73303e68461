import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useUnreadCount } from '@/hooks/conversation/useConversation';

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
      style={{ position: 'absolute', bottom: 12, end: 12 }}
    >
      <Pressable
        role="button"
        aria-label={t('conversation.jumpToLatest')}
        onPress={onPress}
        className="size-11 items-center justify-center rounded-full border border-border bg-card shadow active:opacity-70"
      >
        <Icon name="keyboard-arrow-down" size={26} />
        <View className="absolute -top-3">
          <Badge count={unreadCount} label={t('chats.unreadCount', { count: unreadCount })} />
        </View>
      </Pressable>
    </KeyboardStickyView>
  );
}
