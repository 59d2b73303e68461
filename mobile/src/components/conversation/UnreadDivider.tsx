import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function UnreadDivider({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 px-3 pb-2.5 pt-1.5">
      <View className="h-px flex-1 bg-accent/50" />
      <Text variant="caption" weight="medium" color="link-strong">
        {t('conversation.newMessages', { count })}
      </Text>
      <View className="h-px flex-1 bg-accent/50" />
    </View>
  );
}
