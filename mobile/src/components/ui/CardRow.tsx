import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface CardRowProps {
  icon: IconName;
  tileColor?: ColorName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-1 pe-3 ps-4';

export function CardRow({
  icon,
  tileColor = 'tile-blue',
  label,
  value,
  isDestructive = false,
  trailing,
  onPress,
}: CardRowProps): ReactNode {
  const content = (
    <>
      <View className="w-8 items-center">
        {isDestructive ? <Icon name={icon} color="danger" /> : <IconTile icon={icon} color={tileColor} />}
      </View>
      {/* A value that does not fit beside the label wraps under it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-1">
        <Text color={isDestructive ? 'danger' : 'text-primary'} className="max-w-full">
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="preview" color="text-secondary" numberOfLines={1} className="max-w-full">
            {value}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && !isDestructive && <Icon name="chevron-right" size={22} />)}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:bg-input-background`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
