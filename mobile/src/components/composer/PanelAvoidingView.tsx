import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenPanelHeight } from '@/hooks/conversation/useComposerPanel';

/**
 * Raises children that follow the keyboard by whatever the open panel needs beyond the keyboard's current height.
 * The sum is constant while one replaces the other, so nothing moves.
 */
export function PanelAvoidingView({ style, ...viewProps }: ViewProps): ReactNode {
  const panelHeight = useOpenPanelHeight();
  const bottomInset = useSafeAreaInsets().bottom;
  const { height, progress } = useReanimatedKeyboardAnimation();
  const offsetStyle = useAnimatedStyle(() => {
    const keyboardOffset = height.get() + progress.get() * bottomInset;
    return { transform: [{ translateY: Math.min(0, bottomInset - panelHeight - keyboardOffset) }] };
  });
  return <Animated.View style={[style, offsetStyle]} {...viewProps} />;
}
