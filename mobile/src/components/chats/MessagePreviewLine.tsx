import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useUserName } from '@/hooks/contacts/useUserName';
import type { MessageDescription } from '@/i18n/describeMessage';

interface MessagePreviewLineProps extends PropsWithChildren<Omit<MessageDescription, 'text'>> {
  /** Adds the sender's first name in front. */
  senderId?: string;
}

export function MessagePreviewLine({ senderId, icon, iconColor, children }: MessagePreviewLineProps): ReactNode {
  const { t } = useTranslation();
  const senderName = useUserName(senderId);
  const shortName = senderId === useOwnUserId() ? t('chats.you') : senderName?.split(' ')[0];
  return (
    <View className="flex-1 flex-row items-center gap-1">
      {shortName && (
        <Text variant="preview" numberOfLines={1} className="max-w-[45%] shrink-0">
          {t('chats.senderPrefix', { name: shortName })}
        </Text>
      )}
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text variant="preview" color="text-secondary" numberOfLines={1} className="shrink">
        {children}
      </Text>
    </View>
  );
}
