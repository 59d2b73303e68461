import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';

interface SpinnerProps extends Omit<ActivityIndicatorProps, 'color'> {
  color?: ColorName;
}

export function Spinner({ color = 'icon', ...indicatorProps }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} {...indicatorProps} />;
}
