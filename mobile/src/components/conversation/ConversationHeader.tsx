import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, useWindowDimensions } from 'react-native';

import { ConversationCallButtons } from '@/components/calls/CallButtons';
import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useConversationSubtitle } from '@/hooks/chats/useConversationSubtitle';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useTypingText } from '@/hooks/groups/useTypingText';

// Below this window width, the name needs the space of the avatar.
const MIN_WINDOW_WIDTH_FOR_AVATAR = 350;

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const { id, peer, group } = conversation;
  const typingText = useTypingText(conversation);
  const idleSubtitle = useConversationSubtitle(conversation);
  const showsAvatar = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_AVATAR;
  const subtitle = typingText ?? idleSubtitle;

  function openOptions(): void {
    navigation.navigate(group ? 'GroupInfo' : 'ChatOptions', { conversationId: id });
  }

  return (
    <Header
      actions={
        <>
          <ConversationCallButtons conversation={conversation} />
          <IconButton
            icon="more-vert"
            label={t(group ? 'groups.info.title' : 'chats.options.title')}
            onPress={openOptions}
          />
        </>
      }
    >
      <Pressable
        role="button"
        onPress={peer ? () => navigation.navigate('Profile', { userId: peer.id }, { pop: true }) : openOptions}
        className="-me-1.5 -ms-1.5 min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        {showsAvatar && <ConversationAvatar conversation={conversation} size={40} />}
        <View className="flex-1 items-start">
          <Text
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            role="heading"
            variant="heading"
            weight="bold"
            numberOfLines={1}
          >
            {getConversationTitle(conversation)}
          </Text>
          {subtitle && (
            <Text
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              variant="subtitle"
              color={typingText ? 'link' : 'text-secondary'}
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
    </Header>
  );
}
