import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Leaves room above the keyboard for the focused field's error and the button under it.
const FOCUSED_FIELD_OFFSET = 110;

/** Scrolls the focused field clear of the keyboard. */
export function FormScrollView({ className = '', children }: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className={`w-full grow self-center ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
