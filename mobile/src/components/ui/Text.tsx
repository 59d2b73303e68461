import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Direction } from '@/adapters/Localization';
import { useLayoutDirection } from '@/i18n/LanguageContext';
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

/** How far the phone's text size setting enlarges a variant. Headings are large already. */
export const MAX_FONT_SCALES: Record<keyof typeof VARIANT_CLASSES, number | undefined> = {
  display: 1.3,
  headline: 1.5,
  profileName: 1.5,
  title: 1.7,
  heading: 2,
  body: 2,
  callout: 2,
  preview: 2,
  subtitle: 2,
  caption: 1.6,
  time: 2,
  inherit: undefined,
};

/** For text in a bar or a small control, which would otherwise crowd out its neighbours. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

const WEIGHT_CLASSES = { regular: 'font-normal', medium: 'font-medium', bold: 'font-bold' };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** For a paragraph that a user wrote, which is aligned by its own direction instead of the layout's. */
  writingDirection?: Direction;
}

export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text-primary',
  writingDirection,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const layoutDirection = useLayoutDirection();
  // React Native swaps these two in a right-to-left layout, so they mean start and end.
  const alignmentClass = (writingDirection ?? layoutDirection) === layoutDirection ? 'text-left' : 'text-right';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      className={`${VARIANT_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${alignmentClass} ${className}`}
      style={[{ color: colors[color], writingDirection }, style]}
      {...props}
    />
  );
}
