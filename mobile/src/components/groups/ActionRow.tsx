import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface ActionRowProps {
  icon: IconName;
  label: string;
  /** That of the avatars in the same list. */
  iconSize: number;
  onPress: () => void;
}

/** An action among the rows of a list of people or groups. */
export function ActionRow({ icon, label, iconSize, onPress }: ActionRowProps): ReactNode {
  return (
    <ListRow
      leading={
        <View
          className="items-center justify-center rounded-full bg-primary-soft"
          style={{ width: iconSize, height: iconSize }}
        >
          <Icon name={icon} size={22} color="link" />
        </View>
      }
      title={
        <Text variant="inherit" weight="medium" color="link">
          {label}
        </Text>
      }
      onPress={onPress}
    />
  );
}
