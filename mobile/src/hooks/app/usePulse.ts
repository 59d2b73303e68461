import { useEffect } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** A value that moves between 0 and 1, taking `durationMs` each way. It is constant under reduced motion. */
export function usePulse(durationMs: number, delayMs = 0): SharedValue<number> {
  const pulse = useSharedValue(0);
  useEffect(() => {
    pulse.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: durationMs }), -1, true)));
    return () => cancelAnimation(pulse);
  }, [delayMs, durationMs, pulse]);
  return pulse;
}
