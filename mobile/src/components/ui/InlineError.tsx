import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without `text`. */
export function InlineError({ text }: { text: string | undefined }): ReactNode {
  if (!text) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" className="mt-2 flex-row gap-1.5">
      <View className="h-5 justify-center">
        <Icon name="error" size={18} color="danger" />
      </View>
      <Text variant="preview" color="danger" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
