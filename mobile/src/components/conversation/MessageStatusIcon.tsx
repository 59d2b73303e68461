import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { MessageStatus } from '@/stores/chatSelectors';
import type { ColorName } from '@/theme/theme';

const ICON_BY_STATUS = {
  sending: { name: 'schedule', color: 'icon' },
  sent: { name: 'done', color: 'icon' },
  read: { name: 'done-all', color: 'link' },
  failed: { name: 'error', color: 'danger' },
} as const;

export function MessageStatusIcon({
  status,
  size,
  color,
}: {
  status: MessageStatus;
  size: number;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(`conversation.status.${status}`)}>
      <Icon name={ICON_BY_STATUS[status].name} color={color ?? ICON_BY_STATUS[status].color} size={size} />
    </View>
  );
}
