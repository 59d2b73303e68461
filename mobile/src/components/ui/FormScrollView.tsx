import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Leaves room above the keyboard for the focused field's error and the button under it.
const FOCUSED_FIELD_OFFSET = 110;

interface FormScrollViewProps extends PropsWithChildren, Pick<ScrollViewProps, 'onScroll'> {
  /** Lays out `children`. */
  className?: string;
}

/** Scrolls the focused field clear of the keyboard. */
export function FormScrollView({ className = '', onScroll, children }: FormScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={16}
      onScroll={onScroll}
    >
      <View className={`w-full grow self-center ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
