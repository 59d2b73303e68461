import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { MessageStatus } from '@/stores/chatSelectors';

const ICON_BY_STATUS = {
  sending: { name: 'schedule', color: 'icon' },
  sent: { name: 'done', color: 'icon' },
  read: { name: 'done-all', color: 'link' },
  failed: { name: 'error', color: 'danger' },
} as const;

export function MessageStatusIcon({ status, size }: { status: MessageStatus; size: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(`conversation.status.${status}`)}>
      <Icon {...ICON_BY_STATUS[status]} size={size} />
    </View>
  );
}
