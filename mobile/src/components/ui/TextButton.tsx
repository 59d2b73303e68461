import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text, type TextProps } from './Text';

interface TextButtonProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  onPress: () => void;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  variant = 'callout',
  color = 'link',
  className = '',
}: TextButtonProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className={`min-h-11 justify-center active:opacity-60 ${className}`}>
      <Text maxFontSizeMultiplier={1.5} variant={variant} weight="medium" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
