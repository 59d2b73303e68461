import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

// Reading the cache usually takes less, and the skeleton would only flash.
const APPEARANCE_DELAY_MS = 150;

const BUBBLE_CLASSES = [
  'h-10 w-3/5',
  'h-10 w-1/2 self-end',
  'h-24 w-2/3 self-end',
  'h-10 w-1/2',
  'h-16 w-2/3',
  'h-10 w-2/5 self-end',
  'h-16 w-3/5',
  'h-16 w-2/3 self-end',
  'h-10 w-1/3',
];

export function TimelineSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-1 justify-end overflow-hidden">
      <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)}>
        <View className="gap-2.5 p-3">
          {BUBBLE_CLASSES.map((bubbleClasses) => (
            <View key={bubbleClasses} className={`rounded-[18px] bg-pill ${bubbleClasses}`} />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}
