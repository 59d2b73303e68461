import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from '@/hooks/app/usePulse';

/** Pulses a skeleton's shapes, and announces them as one loading indicator. */
export function SkeletonFrame({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const pulse = usePulse(900);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() * 0.45 }));
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-1 overflow-hidden">
      <Animated.View style={pulseStyle}>{children}</Animated.View>
    </View>
  );
}
