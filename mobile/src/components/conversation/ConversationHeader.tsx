import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useTypingUserIds } from '@/hooks/chats/useTypingUserIds';
import { usePresenceText } from '@/hooks/contacts/usePresence';

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const { id, peer } = conversation;
  const isTyping = useTypingUserIds(id).length > 0;
  const presenceText = usePresenceText(peer?.id);
  const subtitle = isTyping ? t('chats.typing') : presenceText;

  return (
    <Header>
      <Pressable
        role="button"
        onPress={() => peer && navigation.navigate('Profile', { userId: peer.id }, { pop: true })}
        className="-ms-1 min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <ConversationAvatar conversation={conversation} size={40} />
        <View className="flex-1 items-start">
          <Text role="heading" variant="heading" weight="bold" numberOfLines={1}>
            {getConversationTitle(conversation)}
          </Text>
          {subtitle && (
            <Text variant="subtitle" color={isTyping ? 'link' : 'text-secondary'} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
    </Header>
  );
}
