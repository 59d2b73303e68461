import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring, type AnimatedStyle } from 'react-native-reanimated';

/** A released window travels on for this long before its nearest edge is chosen. */
const FLING_SECONDS = 0.12;

interface WindowDrag {
  gesture: PanGesture;
  /** Offsets a window that is laid out in the centre of its bounds, which is the same in both layout directions. */
  style: AnimatedStyle<ViewStyle>;
  handleBoundsLayout: (event: LayoutChangeEvent) => void;
  moveToNextCorner: () => void;
}

/** Positions run from -1 at the left or top edge to 1 at the opposite one, so they hold when the bounds resize. */
export function useWindowDrag(size: { width: number; height: number }, initial: { x: number; y: number }): WindowDrag {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const maxOffset = useSharedValue({ x: 0, y: 0 });

  const gesture = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      x.set(clamp(x.get() + changeX / maxOffset.get().x, -1, 1));
      y.set(clamp(y.get() + changeY / maxOffset.get().y, -1, 1));
    })
    .onEnd(({ velocityX, velocityY }) => {
      x.set(withSpring(x.get() + (velocityX * FLING_SECONDS) / maxOffset.get().x < 0 ? -1 : 1));
      y.set(withSpring(clamp(y.get() + (velocityY * FLING_SECONDS) / maxOffset.get().y, -1, 1)));
    });

  const style = useAnimatedStyle<ViewStyle>(() => ({
    opacity: maxOffset.get().x === 0 ? 0 : 1,
    transform: [{ translateX: x.get() * maxOffset.get().x }, { translateY: y.get() * maxOffset.get().y }],
  }));

  return {
    gesture,
    style,
    handleBoundsLayout({ nativeEvent: { layout } }) {
      maxOffset.set({
        x: Math.max(1, (layout.width - size.width) / 2),
        y: Math.max(1, (layout.height - size.height) / 2),
      });
    },
    moveToNextCorner() {
      const nextCorner = { x: y.get() < 0 ? 1 : -1, y: x.get() < 0 ? -1 : 1 };
      x.set(withSpring(nextCorner.x));
      y.set(withSpring(nextCorner.y));
    },
  };
}
