import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChatRemovalCard } from '@/components/chats/ChatRemovalCard';
import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { ConversationOptionRows } from '@/components/chats/ConversationOptionRows';
import { CardRow } from '@/components/ui/CardRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { usePresenceText } from '@/hooks/contacts/usePresence';
import { useConversation } from '@/hooks/conversation/useConversation';
import type { ScreenProps } from '@/navigation/routes';

export function ChatOptionsScreen({ route, navigation }: ScreenProps<'ChatOptions'>): ReactNode {
  const { t } = useTranslation();
  const getConversationTitle = useGetConversationTitle();
  const conversation = useConversation(route.params.conversationId);
  const peer = conversation?.peer;
  const presenceText = usePresenceText(peer?.id);

  return (
    <Screen background="grouped" header={<Header title={t('chats.options.title')} />}>
      {conversation && (
        <ScrollView contentContainerClassName="pb-4">
          <View className="items-center px-6 pb-1 pt-5">
            <ConversationAvatar conversation={conversation} size={88} showsPresence={false} />
            <Text variant="profileName" weight="bold" className="mt-2.5 text-center">
              {getConversationTitle(conversation)}
            </Text>
            {presenceText && (
              <Text variant="preview" color="text-secondary">
                {presenceText}
              </Text>
            )}
          </View>
          <ConversationOptionRows conversation={conversation}>
            {peer && (
              <CardRow
                icon="person"
                label={t('chats.options.viewProfile')}
                onPress={() => navigation.navigate('Profile', { userId: peer.id }, { pop: true })}
              />
            )}
          </ConversationOptionRows>
          <ChatRemovalCard conversation={conversation} />
        </ScrollView>
      )}
    </Screen>
  );
}
