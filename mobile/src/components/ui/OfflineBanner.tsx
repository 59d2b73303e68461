import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';

import { Icon } from './Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useConnectionStatus() !== 'offline') {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-[30px] flex-row items-center justify-center gap-1.5 bg-banner px-3"
    >
      <Icon name="cloud-off" size={16} color="white" />
      <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} variant="subtitle" weight="medium" color="white">
        {t('common.offline')}
      </Text>
    </View>
  );
}
