import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THEMES, type ColorScheme } from '@/theme/theme';

const INCOMING_CLASSES = 'rounded-lg border border-bubble-incoming-border bg-bubble-incoming';
const OUTGOING_CLASSES = 'self-end rounded-lg border border-bubble-outgoing-border bg-bubble-outgoing';

/** A miniature conversation in the colours of `scheme`, which fills its parent. */
export function ThemePreview({ scheme }: { scheme: ColorScheme }): ReactNode {
  return (
    <View className="flex-1" style={THEMES[scheme].variables}>
      <View className="h-7 flex-row items-center gap-1.5 border-b border-border bg-header-background px-2">
        <View className="size-3.5 rounded-full bg-accent" />
        <View className="h-1.5 w-1/2 rounded-full bg-icon/40" />
      </View>
      <View className="flex-1 justify-end gap-1.5 bg-message-list-background p-2">
        <View className={`h-4 w-3/5 ${INCOMING_CLASSES}`} />
        <View className={`h-7 w-4/5 ${OUTGOING_CLASSES}`} />
        <View className={`h-4 w-3/4 ${INCOMING_CLASSES}`} />
      </View>
      <View className="h-7 flex-row items-center gap-1.5 bg-header-background px-2">
        <View className="h-3.5 flex-1 rounded-full bg-input-background" />
        <View className="size-3.5 rounded-full bg-primary" />
      </View>
    </View>
  );
}
