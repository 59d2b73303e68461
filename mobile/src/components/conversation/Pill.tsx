import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A centred label between messages. */
export function Pill({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="items-center px-8 pb-2.5 pt-1">
      <View className="rounded-xl bg-pill px-3 py-1">
        <Text variant="caption" weight="medium" color="pill-text" className="text-center">
          {children}
        </Text>
      </View>
    </View>
  );
}
