import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 640;

/** True on a small phone and in landscape, where decoration must shrink to keep a screen's action in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
