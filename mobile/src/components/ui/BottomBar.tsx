import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarBackground } from './BarBackground';

/** A bar at the bottom of a screen, which also covers the bottom inset. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="pt-px" style={{ paddingBottom: insets.bottom }}>
      <BarBackground className="border-t bg-header-background" />
      {children}
    </View>
  );
}
