import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, COMPACT_MAX_FONT_SCALE } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'white' },
  secondary: { className: 'bg-primary-soft', color: 'link' },
  neutral: { className: 'bg-input-background', color: 'text-primary' },
  destructive: { className: 'bg-badge', color: 'white' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { color, className: variantClasses } = VARIANTS[variant];
  const sizeClasses = isSmall ? 'min-h-[34px] px-4' : 'min-h-[50px] px-6';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-11 justify-center active:opacity-70 ${className}`}
    >
      <View
        className={`items-center justify-center rounded-full py-1 ${variantClasses} ${sizeClasses} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <View className={`flex-row items-center gap-2 ${isBusy ? 'opacity-0' : ''}`}>
          {icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
          <Text
            maxFontSizeMultiplier={isSmall ? COMPACT_MAX_FONT_SCALE : 1.5}
            variant={isSmall ? 'preview' : 'body'}
            weight="medium"
            color={color}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isBusy && <Spinner aria-hidden className="absolute" color={color} />}
      </View>
    </Pressable>
  );
}
