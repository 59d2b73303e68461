import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface MenuItem {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  items: MenuItem[];
  /** Called before the chosen item's `onPress`. */
  onClose: () => void;
}

export function Menu({ items, onClose }: MenuProps): ReactNode {
  return (
    <View role="menu" className="min-w-56 overflow-hidden rounded-2xl bg-card">
      {items.map(({ icon, label, isDestructive, onPress }, index) => (
        <Pressable
          key={label}
          role="menuitem"
          onPress={() => {
            onClose();
            onPress();
          }}
          className={`min-h-[46px] flex-row items-center gap-3.5 border-border px-4 active:bg-input-background ${index > 0 ? 'border-t' : ''}`}
        >
          <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'icon'} />
          <Text color={isDestructive ? 'danger' : 'text-primary'} className="shrink">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
