import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface TranslationLabelProps {
  label: string;
  /** Shown at the end of the line, such as a message's time. */
  trailing?: ReactNode;
}

export function TranslationLabel({ label, trailing }: TranslationLabelProps): ReactNode {
  return (
    <View className="mt-1 flex-row items-end justify-between gap-3">
      <View className="shrink flex-row items-center gap-1">
        <Icon name="translate" size={14} />
        <Text variant="caption" color="text-secondary" className="shrink">
          {label}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
