import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastText } from '@/hooks/app/useToast';

import { Text } from './Text';

// Clears the tab bar and the composer.
const BOTTOM_OFFSET = 76;

export function Toast(): ReactNode {
  const text = useToastText();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  if (!text) {
    return null;
  }
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-6 items-center"
      style={{ bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }}
    >
      <Animated.View entering={FadeIn.duration(150)}>
        <View role="alert" className="max-w-form rounded-2xl bg-banner px-4 py-3">
          <Text variant="preview" weight="medium" color="white" className="text-center">
            {text}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
