import { getPlainText, type SearchHit } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRowLayout } from '@/components/chats/ChatRowLayout';
import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { MessagePreviewLine } from '@/components/chats/MessagePreviewLine';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useConversation } from '@/hooks/conversation/useConversation';
import { useShowHitTranslation } from '@/hooks/search/useShowHitTranslation';
import { describeMessage } from '@/i18n/describeMessage';

import { HighlightedText } from './HighlightedText';

export function MessageHitRow({ hit, query }: { hit: SearchHit; query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const showHitTranslation = useShowHitTranslation();
  const { message, translatedText } = hit;
  const { conversationId, seq, senderId, kind, body } = message;
  const conversation = useConversation(conversationId);
  // A new device can have the hit a moment before the conversation list.
  if (!conversation) {
    return null;
  }

  function openHit(): void {
    navigation.navigate('Conversation', { conversationId, focusSeq: seq });
    showHitTranslation(hit);
  }

  const showsSender = conversation.type !== 'self' && senderId !== conversation.peer?.id;
  return (
    <ChatRowLayout
      leading={<ConversationAvatar conversation={conversation} showsPresence={false} />}
      title={getConversationTitle(conversation)}
      timestamp={message.createdAt}
      onPress={openHit}
    >
      <MessagePreviewLine
        senderId={showsSender ? senderId : undefined}
        icon={translatedText ? 'translate' : describeMessage(t, message).icon}
      >
        <HighlightedText text={getPlainText({ kind, body: translatedText ?? body })} query={query} isSnippet />
      </MessagePreviewLine>
    </ChatRowLayout>
  );
}
