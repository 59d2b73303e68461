import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

interface CallFrameProps extends PropsWithChildren {
  /** Sets the background. */
  className?: string;
  /** Fills the screen behind the safe area's content. */
  backdrop?: ReactNode;
}

/** Covers every screen. */
export function CallFrame({ className = 'bg-call-background', backdrop, children }: CallFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View testID="call-screen" className={`absolute inset-0 ${className}`}>
      <StatusBar style="light" />
      {backdrop}
      <View
        pointerEvents="box-none"
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </View>
    </View>
  );
}
