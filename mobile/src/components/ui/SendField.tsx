import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { TextInput, type TextInputProps } from './TextInput';

interface SendFieldProps extends Pick<TextInputProps, 'ref' | 'label' | 'value' | 'onChangeText' | 'autoFocus'> {
  sendLabel: string;
  errorText: string | undefined;
  canSend: boolean;
  onSend: () => void;
}

/** A rounded field that grows with its text, beside a send button. */
export function SendField({ sendLabel, errorText, canSend, onSend, ...inputProps }: SendFieldProps): ReactNode {
  return (
    <View className="pe-1.5 ps-3">
      <InlineError text={errorText} />
      <View className="flex-row items-end gap-1.5 py-2">
        <TextInput
          multiline
          className="max-h-32 min-h-11 flex-1 rounded-[22px] bg-input-background px-4 py-[11px] text-[16px] leading-[22px] text-text-primary"
          {...inputProps}
        />
        <IconButton icon="send" variant="filled" label={sendLabel} isDisabled={!canSend} onPress={onSend} />
      </View>
    </View>
  );
}
