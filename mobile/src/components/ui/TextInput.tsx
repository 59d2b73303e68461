import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useInputAlignment } from '@/i18n/LanguageContext';
import { useTheme } from '@/theme/theme';

import { MAX_FONT_SCALES } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** Also the placeholder. */
  label: string;
}

/** An input without a box, which follows the theme and the layout direction. */
export function TextInput({ label, className = '', style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors['text-secondary']}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      className={`text-text-primary ${className}`}
      style={[useInputAlignment(), style]}
      {...props}
    />
  );
}
