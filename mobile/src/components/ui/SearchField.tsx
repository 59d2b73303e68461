import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center ps-3">
      {/* The pill is 38 tall inside a touch target of 44. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-full bg-input-background" />
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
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
