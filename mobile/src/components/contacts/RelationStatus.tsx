import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';

/** A sentence, followed by the buttons in `children`. */
export function RelationStatus({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text
        variant="preview"
        color="text-secondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="flex-1 pe-2"
      >
        {text}
      </Text>
      {children}
    </View>
  );
}
