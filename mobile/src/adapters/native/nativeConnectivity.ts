import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../DeviceAdapters';

// By default NetInfo polls a Google server on iOS to compute `isInternetReachable`, which Tern does not read.
configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: Connectivity = {
  subscribe(listener) {
    // NetInfo also reports the initial state and changes of signal strength.
    let previousState: NetInfoState | undefined;
    return addEventListener((state) => {
      if (previousState && (previousState.type !== state.type || previousState.isConnected !== state.isConnected)) {
        listener();
      }
      previousState = state;
    });
  },
};
