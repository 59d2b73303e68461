import type { MessageReference } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useMessage } from '@/hooks/conversation/useMessage';
import { describeMessage } from '@/i18n/describeMessage';

interface MessageSummaryProps extends MessageReference {
  getTitle: (senderName: string, isOwnMessage: boolean) => string;
}

/** A title and one line about a message. It is two lines tall in every state. Key it by `seq`. */
export function MessageSummary({ getTitle, ...reference }: MessageSummaryProps): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useOwnUserId();
  const { message, hasFailed } = useMessage(reference);
  const senderName = useUserName(message?.senderId) ?? '';

  if (!message) {
    const pendingText = hasFailed ? t('messages.quote.loadFailed') : t('messages.quote.loading');
    return (
      <Text variant="preview" color="pill-text" numberOfLines={1} className="py-[9px] italic">
        {message === null ? t('messages.unavailable') : pendingText}
      </Text>
    );
  }
  const { icon, text } = describeMessage(t, message);
  const attachment = message.details?.attachment;
  return (
    <View className="flex-row items-center gap-2">
      {attachment?.kind === 'photo' && (
        <View className="size-9 overflow-hidden rounded">
          <AttachmentImage attachment={attachment} />
        </View>
      )}
      <View className="shrink items-start">
        <Text variant="subtitle" weight="medium" color="link-strong" numberOfLines={1}>
          {getTitle(senderName, message.senderId === ownUserId)}
        </Text>
        <View className="max-w-full flex-row items-center gap-1">
          {icon && <Icon name={icon} size={16} />}
          <Text variant="preview" color="pill-text" numberOfLines={1} className="shrink">
            {text}
          </Text>
        </View>
      </View>
    </View>
  );
}
