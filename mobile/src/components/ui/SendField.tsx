import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useInputAlignment } from '@/i18n/LanguageContext';
import { useTheme } from '@/theme/theme';

import { IconButton } from './IconButton';
import { InlineError } from './InlineError';

interface SendFieldProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'autoFocus'> {
  ref?: Ref<TextInput>;
  /** Also the placeholder. */
  label: string;
  sendLabel: string;
  errorText: string | undefined;
  canSend: boolean;
  onSend: () => void;
}

/** A rounded field that grows with its text, beside a send button. */
export function SendField({ label, sendLabel, errorText, canSend, onSend, ...inputProps }: SendFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const alignment = useInputAlignment();
  return (
    <View className="pe-1.5 ps-3">
      <InlineError text={errorText} />
      <View className="flex-row items-end gap-1.5 py-2">
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors['text-secondary']}
          keyboardAppearance={scheme}
          style={alignment}
          multiline
          className="max-h-32 min-h-11 flex-1 rounded-[22px] bg-input-background px-4 py-[11px] text-[16px] leading-[22px] text-text-primary"
          {...inputProps}
        />
        <IconButton icon="send" variant="filled" label={sendLabel} isDisabled={!canSend} onPress={onSend} />
      </View>
    </View>
  );
}
