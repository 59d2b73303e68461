import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BACKGROUND_CLASSES = {
  plain: 'bg-background',
  grouped: 'bg-grouped-background',
  messages: 'bg-message-list-background',
};

interface ScreenProps extends PropsWithChildren {
  /** Spans the full width, whereas the content is capped at a readable one. Without it, the top inset is padded. */
  header?: ReactNode;
  background?: keyof typeof BACKGROUND_CLASSES;
  /** False when a tab bar or composer already covers the bottom inset. */
  hasBottomInset?: boolean;
}

export function Screen({ header, background = 'plain', hasBottomInset = true, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className={`flex-1 ${BACKGROUND_CLASSES[background]}`}>
      {header}
      <View
        className="w-full max-w-content flex-1 self-center"
        style={{
          paddingTop: header ? 0 : insets.top,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </View>
    </View>
  );
}
