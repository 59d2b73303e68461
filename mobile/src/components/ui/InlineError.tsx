import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without `text`. */
export function InlineError({ text }: { text: string | undefined }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (!text) {
    return null;
  }
  return (
    <View accessible role="alert" className="mt-2 flex-row gap-1.5">
      <View className="h-5 justify-center">
        <Icon name="error" size={18} color="danger" />
      </View>
      <Text variant="preview" color="danger" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
