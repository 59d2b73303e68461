import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useCallPhase, useCallStatusText } from '@/hooks/calls/useCallText';

/** A component of its own, so that the timer re-renders nothing else. */
export function CallStatusText(props: TextProps): ReactNode {
  const isActive = useCallPhase() === 'active';
  return (
    <Text
      role={isActive ? 'timer' : 'status'}
      aria-live={isActive ? 'off' : 'polite'}
      color={isActive ? 'call-timer' : 'white'}
      numberOfLines={1}
      style={{ fontVariant: ['tabular-nums'] }}
      {...props}
    >
      {useCallStatusText()}
    </Text>
  );
}
