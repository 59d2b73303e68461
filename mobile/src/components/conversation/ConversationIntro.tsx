import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Text } from '@/components/ui/Text';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';

/** Replaces the message list while it is empty. */
export function ConversationIntro({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const getConversationTitle = useGetConversationTitle();
  const name = getConversationTitle(conversation);
  const isSavedMessages = conversation.type === 'self';
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerClassName="grow items-center justify-center p-6">
      <View className="w-full max-w-[280px] items-center rounded-3xl bg-card p-6">
        <ConversationAvatar conversation={conversation} size={72} showsPresence={false} />
        <Text role="heading" variant="heading" weight="bold" className="mt-4 text-center">
          {isSavedMessages ? t('me.savedMessages.emptyTitle') : t('conversation.empty.title')}
        </Text>
        <Text variant="preview" color="text-secondary" className="mt-1.5 text-center">
          {isSavedMessages ? t('me.savedMessages.emptyDescription') : t('conversation.empty.description', { name })}
        </Text>
      </View>
    </ScrollView>
  );
}
