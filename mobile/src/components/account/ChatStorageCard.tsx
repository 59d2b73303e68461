import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useChatStorageUsage } from '@/hooks/account/useStorageUsage';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useConversation } from '@/hooks/conversation/useConversation';
import { formatFileSize } from '@/i18n/formatFileSize';
import type { ChatStorageUsage } from '@/services/account/getChatStorageUsage';

const MAX_CHAT_COUNT = 30;

function ChatStorageRow({ conversationId, sizeBytes }: ChatStorageUsage): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const conversation = useConversation(conversationId);
  const getConversationTitle = useGetConversationTitle();
  if (!conversation) {
    return null;
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SharedMedia', { conversationId })}
      className="min-h-[52px] flex-row items-center gap-3 pe-3 ps-4 active:bg-input-background"
    >
      <ConversationAvatar conversation={conversation} size={32} showsPresence={false} />
      <Text numberOfLines={1} className="flex-1">
        {getConversationTitle(conversation)}
      </Text>
      <Text variant="preview" color="text-secondary">
        {formatFileSize(t, sizeBytes)}
      </Text>
      <Icon name="chevron-right" size={22} />
    </Pressable>
  );
}

export function ChatStorageCard(): ReactNode {
  const { t } = useTranslation();
  const usages = useChatStorageUsage().slice(0, MAX_CHAT_COUNT);
  if (usages.length === 0) {
    return null;
  }
  return (
    <Card title={t('me.storage.largestChats')}>
      {usages.map((usage) => (
        <ChatStorageRow key={usage.conversationId} {...usage} />
      ))}
    </Card>
  );
}
