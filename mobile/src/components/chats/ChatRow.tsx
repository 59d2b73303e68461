import type { Conversation } from '@tern/protocol';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MessageStatusIcon } from '@/components/conversation/MessageStatusIcon';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';
import { useChatRow } from '@/hooks/chats/useChatRow';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';

import { ChatPreview } from './ChatPreview';
import { ConversationAvatar } from './ConversationAvatar';

export const ChatRow = memo(function ChatRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const { formatListTime } = useTimeFormatter();
  const now = useServerNow();
  const { message, status, draftText, unreadCount } = useChatRow(conversation);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      className="flex-row items-center gap-3 ps-4 active:bg-input-background"
    >
      <ConversationAvatar conversation={conversation} />
      <View className="min-h-[72px] flex-1 justify-center gap-1 border-b border-border py-2 pe-4">
        <View className="flex-row items-center justify-between gap-2">
          <Text weight={unreadCount > 0 ? 'bold' : 'medium'} numberOfLines={1} className="shrink">
            {getConversationTitle(conversation)}
          </Text>
          {message && (
            <Text variant="caption" color="text-secondary">
              {formatListTime(message.createdAt, now)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row items-center">
            <ChatPreview conversation={conversation} message={message} draftText={draftText} />
          </View>
          {status && <MessageStatusIcon status={status} size={18} />}
          <Badge count={unreadCount} label={t('chats.unreadCount', { count: unreadCount })} />
        </View>
      </View>
    </Pressable>
  );
});
