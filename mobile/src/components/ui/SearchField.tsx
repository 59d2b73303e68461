import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useInputAlignment } from '@/i18n/LanguageContext';
import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const alignment = useInputAlignment();
  return (
    <View className="min-h-11 flex-row items-center ps-3">
      {/* The pill is 38 tall inside a touch target of 44. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-full bg-input-background" />
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors['text-secondary']}
        keyboardAppearance={scheme}
        style={alignment}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="relative min-w-0 flex-1 self-stretch px-2 py-0 text-[15px] text-text-primary"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon="cancel" size={18} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
