import { getPlainText, type Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { DisplayedMessage } from '@/database/outbox';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useNoticeText } from '@/hooks/groups/useNoticeText';
import { useTypingText } from '@/hooks/groups/useTypingText';
import { describeMessage, toSingleLine } from '@/i18n/describeMessage';

import { MessagePreviewLine } from './MessagePreviewLine';

interface ChatPreviewProps {
  conversation: Conversation;
  message: DisplayedMessage | undefined;
  draftText: string | undefined;
}

export function ChatPreview({ conversation, message, draftText }: ChatPreviewProps): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  const typingText = useTypingText(conversation);
  const noticeText = useNoticeText(message);
  if (typingText) {
    return (
      <Text variant="preview" color="link" numberOfLines={1} className="shrink">
        {typingText}
      </Text>
    );
  }
  if (draftText) {
    return (
      <MessagePreviewLine>
        <Text variant="inherit" color="danger">{`${t('chats.draft')} `}</Text>
        {toSingleLine(getPlainText({ kind: 'richtext', body: draftText }))}
      </MessagePreviewLine>
    );
  }
  if (!message) {
    return <MessagePreviewLine>{t('chats.noMessages')}</MessagePreviewLine>;
  }

  const { text, ...iconProps } = describeMessage(t, message, ownUserId);
  const showsSender = conversation.type === 'group' && message.kind !== 'system';
  return (
    <MessagePreviewLine senderId={showsSender ? message.senderId : undefined} {...iconProps}>
      {noticeText ?? text}
    </MessagePreviewLine>
  );
}
