import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: '', color: 'icon', size: 24 },
  neutral: { className: 'size-[34px] bg-input-background', color: 'icon', size: 20 },
  soft: { className: 'size-11 bg-primary-soft', color: 'link', size: 22 },
  filled: { className: 'size-[38px] bg-primary', color: 'white', size: 20 },
  overlay: { className: 'size-10 bg-black/30', color: 'white', size: 22 },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const style = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="size-11 items-center justify-center active:opacity-60"
    >
      <View className={`items-center justify-center rounded-full ${style.className} ${isDisabled ? 'opacity-40' : ''}`}>
        <Icon name={icon} size={size ?? style.size} color={color ?? style.color} />
      </View>
    </Pressable>
  );
}
