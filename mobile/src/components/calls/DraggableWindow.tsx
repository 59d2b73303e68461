import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowDrag } from '@/hooks/calls/useWindowDrag';
import { useLayoutDirection } from '@/i18n/LanguageContext';

const EDGE_MARGIN = 12;
// Clears a header, or the call's top bar.
const TOP_MARGIN = 68;

interface DraggableWindowProps extends PropsWithChildren {
  label: string;
  size: { width: number; height: number };
  initialEdge: 'top' | 'bottom';
  /** The height kept clear above the safe area or the keyboard. */
  bottomMargin: number;
  /** Drawn over `children`, outside the button so that a screen reader reaches them. */
  badges?: ReactNode;
  onPress: () => void;
}

/** A small window that can be dragged, and snaps to the left or right edge of the safe area. */
export function DraggableWindow({
  label,
  size,
  initialEdge,
  bottomMargin,
  badges,
  onPress,
  children,
}: DraggableWindowProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const drag = useWindowDrag(size, { x: useLayoutDirection() === 'rtl' ? -1 : 1, y: initialEdge === 'top' ? -1 : 1 });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress());

  return (
    <View
      pointerEvents="box-none"
      onLayout={drag.handleBoundsLayout}
      className="absolute items-center justify-center"
      style={{
        top: insets.top + TOP_MARGIN,
        bottom: Math.max(insets.bottom, keyboardHeight) + bottomMargin,
        left: insets.left + EDGE_MARGIN,
        right: insets.right + EDGE_MARGIN,
      }}
    >
      <GestureDetector gesture={Gesture.Race(drag.gesture, tap)}>
        <Animated.View style={[size, drag.style]}>
          <View
            accessible
            role="button"
            aria-label={label}
            accessibilityActions={[{ name: 'activate' }, { name: 'move', label: t('calls.moveWindow') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'move' ? drag.moveToNextCorner() : onPress()
            }
            className="flex-1 rounded-2xl bg-call-tile shadow-xl shadow-black/40"
          >
            <View className="flex-1 overflow-hidden rounded-2xl">{children}</View>
          </View>
          <View pointerEvents="none" className="absolute inset-0">
            {badges}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
