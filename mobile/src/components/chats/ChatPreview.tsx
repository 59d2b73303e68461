import { truncateGraphemes, type Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { DisplayedMessage } from '@/database/outbox';
import { useTypingUserIds } from '@/hooks/chats/useTypingUserIds';

const MAX_PREVIEW_LENGTH = 120;

interface ChatPreviewProps {
  conversation: Conversation;
  message: DisplayedMessage | undefined;
  draftText: string | undefined;
}

function toSingleLine(text: string): string {
  return truncateGraphemes(text, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

export function ChatPreview({ conversation, message, draftText }: ChatPreviewProps): ReactNode {
  const { t } = useTranslation();
  if (useTypingUserIds(conversation.id).length > 0) {
    return (
      <Text variant="preview" color="link" numberOfLines={1}>
        {t('chats.typing')}
      </Text>
    );
  }
  return (
    <Text variant="preview" color="text-secondary" numberOfLines={1} className="shrink">
      {draftText !== undefined && <Text variant="inherit" color="danger">{`${t('chats.draft')} `}</Text>}
      {toSingleLine(draftText ?? message?.body ?? t('chats.noMessages'))}
    </Text>
  );
}
