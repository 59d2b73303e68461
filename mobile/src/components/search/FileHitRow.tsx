import type { Message } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRowLayout } from '@/components/chats/ChatRowLayout';
import { MessagePreviewLine } from '@/components/chats/MessagePreviewLine';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useConversation } from '@/hooks/conversation/useConversation';
import { formatFileSize } from '@/i18n/formatFileSize';

import { HighlightedText } from './HighlightedText';

export function FileHitRow({ message, query }: { message: Message; query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const { conversationId, seq, createdAt, details } = message;
  const conversation = useConversation(conversationId);
  const file = details?.attachment;
  if (!conversation || !file) {
    return null;
  }
  return (
    <ChatRowLayout
      leading={<FileTypeTile file={file} size={48} />}
      title={<HighlightedText text={file.fileName} query={query} isSnippet />}
      timestamp={createdAt}
      onPress={() => navigation.navigate('Conversation', { conversationId, focusSeq: seq })}
    >
      <MessagePreviewLine>
        {t('search.fileDetails', { size: formatFileSize(t, file.sizeBytes), chat: getConversationTitle(conversation) })}
      </MessagePreviewLine>
    </ChatRowLayout>
  );
}
