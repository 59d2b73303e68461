import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A bar at the bottom of a screen, which also covers the bottom inset. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-header-background" style={{ paddingBottom: insets.bottom }}>
      {children}
    </View>
  );
}
