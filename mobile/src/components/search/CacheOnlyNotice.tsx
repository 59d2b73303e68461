import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarBackground } from '@/components/ui/BarBackground';
import { Text } from '@/components/ui/Text';

export function CacheOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-4 py-2">
      <BarBackground className="bg-primary-soft" />
      <Text variant="subtitle" color="link-strong" className="text-center">
        {t('search.cacheOnly')}
      </Text>
    </View>
  );
}
