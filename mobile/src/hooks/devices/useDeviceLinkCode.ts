import { useEffect, useState } from 'react';

import { useAppServices } from '@/context/AppContext';
import { linkThisDevice, type DeviceLinkCode } from '@/services/devices/linkThisDevice';

interface DeviceLinkState {
  code?: DeviceLinkCode;
  error?: unknown;
}

/** Keeps a current code while mounted, and signs this device in when the code is approved. */
export function useDeviceLinkCode(): DeviceLinkState & { retryLinking: () => void } {
  const appServices = useAppServices();
  const [state, setState] = useState<DeviceLinkState>({});
  const hasFailed = state.error !== undefined;

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const abortController = new AbortController();
    linkThisDevice(appServices, { signal: abortController.signal, onCode: (code) => setState({ code }) }).catch(
      (error: unknown) => setState({ error }),
    );
    return () => abortController.abort();
  }, [appServices, hasFailed]);

  return { ...state, retryLinking: () => setState({}) };
}
