import type { Conversation } from '@tern/protocol';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageStatusIcon } from '@/components/conversation/MessageStatusIcon';
import { MentionMarker } from '@/components/groups/MentionMarker';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { usePlayHaptic } from '@/hooks/app/usePlayHaptic';
import { useChatRow } from '@/hooks/chats/useChatRow';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useTypingUserIds } from '@/hooks/chats/useTypingUserIds';
import { useUnreadMentionSeqs } from '@/hooks/groups/useUnreadMentionSeqs';

import { ChatPreview } from './ChatPreview';
import { ChatRowLayout } from './ChatRowLayout';
import { ChatRowMarks } from './ChatRowMarks';
import { ChatRowMenu } from './ChatRowMenu';
import { ConversationAvatar } from './ConversationAvatar';

export const ChatRow = memo(function ChatRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const playHaptic = usePlayHaptic();
  const getConversationTitle = useGetConversationTitle();
  const { message, status, draftText, unreadCount } = useChatRow(conversation);
  const hasMention = useUnreadMentionSeqs(conversation).length > 0;
  const isTyping = useTypingUserIds(conversation.id).length > 0;
  const showsStatus = status === 'failed' || !(isTyping || draftText);
  // The menu keeps the conversation that was pressed, even if the list reuses this row for another one.
  const [menuConversation, setMenuConversation] = useState<Conversation>();

  function openMenu(): void {
    playHaptic();
    setMenuConversation(conversation);
  }

  return (
    <>
      <ChatRowLayout
        leading={<ConversationAvatar conversation={conversation} />}
        title={getConversationTitle(conversation)}
        isTitleBold={unreadCount > 0 || conversation.isMarkedUnread}
        timestamp={message?.createdAt}
        onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'longpress', label: t('chats.actions.openMenu') }]}
        onAccessibilityAction={openMenu}
      >
        <View className="flex-1 flex-row items-center gap-1.5">
          {hasMention && <MentionMarker />}
          <ChatPreview conversation={conversation} message={message} draftText={draftText} />
        </View>
        {status && showsStatus && <MessageStatusIcon status={status} size={18} />}
        <ChatRowMarks conversation={conversation} unreadCount={unreadCount} hasMention={hasMention} />
      </ChatRowLayout>
      {menuConversation && (
        <ChatRowMenu conversation={menuConversation} onClose={() => setMenuConversation(undefined)} />
      )}
    </>
  );
});
