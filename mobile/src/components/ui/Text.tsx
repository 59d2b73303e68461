import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';

const VARIANT_CLASSES = {
  display: 'text-[32px] leading-[40px]',
  headline: 'text-[26px] leading-[32px]',
  profileName: 'text-[22px] leading-[28px]',
  title: 'text-[20px] leading-[26px]',
  heading: 'text-[17px] leading-[22px]',
  body: 'text-[16px] leading-[22px]',
  callout: 'text-[15px] leading-[22px]',
  preview: 'text-[14px] leading-[20px]',
  subtitle: 'text-[13px] leading-[18px]',
  caption: 'text-[12px] leading-[16px]',
  time: 'text-[11px] leading-[14px]',
  /** Takes the size of the enclosing text, or of `style`. */
  inherit: '',
};

const WEIGHT_CLASSES = { regular: 'font-normal', medium: 'font-medium', bold: 'font-bold' };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text-primary',
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
