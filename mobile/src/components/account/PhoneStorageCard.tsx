import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { PhoneStorageUsage, StorageCategory } from '@/hooks/account/useStorageUsage';
import { formatFileSize } from '@/i18n/formatFileSize';

const CATEGORIES: { category: StorageCategory; colorClass: string }[] = [
  { category: 'photo', colorClass: 'bg-tile-blue' },
  { category: 'video', colorClass: 'bg-tile-rose' },
  { category: 'document', colorClass: 'bg-tile-amber' },
  { category: 'voice', colorClass: 'bg-tile-green' },
  { category: 'messages', colorClass: 'bg-tile-slate' },
];

export function PhoneStorageCard({ usage: { bytesByCategory, totalBytes } }: { usage: PhoneStorageUsage }): ReactNode {
  const { t } = useTranslation();
  const usedCategories = CATEGORIES.filter(({ category }) => bytesByCategory[category] > 0);
  return (
    <Card>
      <View className="p-4 pb-2">
        <Text variant="display" weight="bold">
          {formatFileSize(t, totalBytes)}
        </Text>
        <Text variant="preview" color="text-secondary">
          {t('me.storage.onPhone')}
        </Text>
        <View aria-hidden className="mb-2.5 mt-4 h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
          {usedCategories.map(({ category, colorClass }) => (
            <View key={category} className={`min-w-1 ${colorClass}`} style={{ flexGrow: bytesByCategory[category] }} />
          ))}
        </View>
        {CATEGORIES.map(({ category, colorClass }) => (
          <View key={category} accessible className="min-h-9 flex-row items-center gap-2.5">
            <View className={`size-2.5 rounded-full ${colorClass}`} />
            <Text variant="callout" className="flex-1">
              {t(`me.storage.categories.${category}`)}
            </Text>
            <Text variant="preview" color="text-secondary">
              {formatFileSize(t, bytesByCategory[category])}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
