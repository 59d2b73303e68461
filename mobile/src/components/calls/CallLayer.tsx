import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCallState, useIsCallScreenOpen } from '@/hooks/calls/useCallState';

import { CALL_BAR_HEIGHT } from './CallBar';
import { CallOverlay } from './CallOverlay';

/** Draws calls above `children`, which are the signed-in screens and their sheets. */
export function CallLayer({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const isCovered = useIsCallScreenOpen();
  const hasCallBar = useCallState(({ current }) => current?.media === 'voice' && current.isMinimized);
  // Screens make room for the bar as they do for the status bar.
  const screenInsets = useMemo(
    () => (hasCallBar ? { ...insets, top: insets.top + CALL_BAR_HEIGHT } : insets),
    [hasCallBar, insets],
  );

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} pointerEvents={isCovered ? 'none' : 'auto'} className="flex-1">
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </View>
      <CallOverlay />
    </>
  );
}
