import { AppState as ReactNativeAppState } from 'react-native';

import type { AppState } from '../DeviceAdapters';

// iOS reports `inactive` under a system dialog or Control Centre, where the app is still on screen.
export const nativeAppState: AppState = {
  isForeground: () => ReactNativeAppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = ReactNativeAppState.addEventListener('change', (state) => {
      if (state !== 'inactive') {
        listener(state !== 'background');
      }
    });
    return () => subscription.remove();
  },
};
