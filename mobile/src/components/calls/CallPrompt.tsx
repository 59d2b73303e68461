import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';

import { CallFrame } from './CallFrame';

/** A call screen that asks for a decision: `children` above, large `controls` below. */
export function CallPrompt({ controls, children }: PropsWithChildren<{ controls: ReactNode }>): ReactNode {
  const isCompact = useIsShortWindow();
  return (
    <CallFrame>
      <View className={`flex-1 ${isCompact ? 'pb-2' : 'py-14'}`}>
        {children}
        <View className="w-full max-w-form flex-row self-center">{controls}</View>
      </View>
    </CallFrame>
  );
}
