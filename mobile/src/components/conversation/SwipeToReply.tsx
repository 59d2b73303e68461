import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { REPLY_SWIPE_DISTANCE } from '@/hooks/conversation/useMessageGestures';

const ICON_POSITION: ViewStyle = { position: 'absolute', top: 0, bottom: 0, end: 0, justifyContent: 'center' };

/** Moves `children` by `offset`, uncovering a reply icon that is complete at the distance that starts a reply. */
export function SwipeToReply({ offset, children }: PropsWithChildren<{ offset: SharedValue<number> }>): ReactNode {
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(Math.abs(offset.get()) / REPLY_SWIPE_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
  });
  return (
    <View>
      <Animated.View style={[ICON_POSITION, iconStyle]}>
        <View className="size-8 items-center justify-center rounded-full bg-pill">
          <Icon name="reply" size={20} color="pill-text" />
        </View>
      </Animated.View>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </View>
  );
}
