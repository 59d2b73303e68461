import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CallFrame } from './CallFrame';

const COMPACT_HEIGHT = 500;

/** A call screen that asks for a decision: `children` above, large `controls` below. */
export function CallPrompt({ controls, children }: PropsWithChildren<{ controls: ReactNode }>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <CallFrame>
      <View className={`flex-1 ${height > COMPACT_HEIGHT ? 'py-14' : ''}`}>
        {children}
        <View className="w-full max-w-form flex-row self-center">{controls}</View>
      </View>
    </CallFrame>
  );
}
