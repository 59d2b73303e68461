import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centres `children` at a readable width, clear of the left and right insets. A Screen does this by itself. */
export function ContentColumn({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="w-full max-w-content self-center" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {children}
    </View>
  );
}
