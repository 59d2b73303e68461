import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

/** Looks like a search field, and opens the Search screen. */
export function SearchPill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable role="button" onPress={() => navigation.navigate('Search')} className="py-[3px] active:opacity-70">
      <View className="min-h-[38px] flex-row items-center gap-2 rounded-full bg-input-background px-3">
        <Icon name="search" size={20} />
        <Text
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          variant="callout"
          color="text-secondary"
          numberOfLines={1}
          className="shrink"
        >
          {t('common.search')}
        </Text>
      </View>
    </Pressable>
  );
}
