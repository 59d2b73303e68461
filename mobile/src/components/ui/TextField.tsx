import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Keeps the field left to right in every language, as a phone number needs. */
  isLeftToRight?: boolean;
}

export function getBoxClasses(isFocused: boolean, hasError: boolean): string {
  if (hasError) {
    return 'border-danger bg-danger-soft';
  }
  return isFocused ? 'border-accent bg-background' : 'border-input-background bg-input-background';
}

export function TextField({
  icon,
  leading,
  trailing,
  hint,
  error,
  isLeftToRight = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        className={`min-h-[52px] flex-row items-center rounded-xl border pe-1 ${(leading ?? icon) ? 'ps-3.5' : 'ps-1'} ${getBoxClasses(isFocused, Boolean(error))}`}
        style={isLeftToRight && { direction: 'ltr' }}
      >
        {leading ?? (icon && <Icon name={icon} size={20} />)}
        <TextInput
          style={isLeftToRight && { textAlign: 'left', writingDirection: 'ltr' }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-w-0 flex-1 self-stretch px-2.5 py-2 text-[16px] text-text-primary"
          {...inputProps}
        />
        {trailing}
      </View>
      <InlineError text={error} />
      {hint && !error && (
        <Text variant="subtitle" color="text-secondary" className="mt-1.5 px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
