import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The first child of a bar. It spans the window, also on a tablet, where the bar has the content's capped width. */
export function BarBackground({ className }: { className: string }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center">
      <View className={`flex-1 border-border ${className}`} style={{ width }} />
    </View>
  );
}
