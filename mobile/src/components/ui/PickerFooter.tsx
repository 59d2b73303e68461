import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';

/** A bar below a list that covers the bottom inset, and rises with the keyboard. */
export function PickerFooter({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar>
        <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2">{children}</View>
      </BottomBar>
    </KeyboardStickyView>
  );
}
