import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Lists the consequences of a risky action. */
export function WarningList({ warnings }: { warnings: { icon: IconName; text: string }[] }): ReactNode {
  return (
    <View className="gap-3.5 rounded-2xl bg-danger-soft p-4">
      {warnings.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} size={22} color="danger" />
          <Text variant="callout" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
