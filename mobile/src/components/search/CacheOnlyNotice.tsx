import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function CacheOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="bg-primary-soft px-4 py-2">
      <Text variant="subtitle" color="link-strong" className="text-center">
        {t('search.cacheOnly')}
      </Text>
    </View>
  );
}
