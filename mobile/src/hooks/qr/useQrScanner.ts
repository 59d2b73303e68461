import { useEffect, useRef, useState } from 'react';

import type { QrScanner } from '@/adapters/QrScanner';
import { useAdapters } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';

import { QR_ACTIONS } from './qrActions';

const UNKNOWN_CODE_NOTICE_MS = 3000;

interface QrScannerState {
  Camera: QrScanner['Camera'];
  /** Undefined while the system asks. */
  hasPermission: boolean | undefined;
  hasUnknownCode: boolean;
  handleScan: (payload: string) => void;
}

export function useQrScanner(): QrScannerState {
  const { appState, clock, playHaptic, qrScanner } = useAdapters();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const [hasPermission, setHasPermission] = useState<boolean>();
  const [hasUnknownCode, setHasUnknownCode] = useState(false);
  const hasAcceptedCodeRef = useRef(false);

  useEffect(() => {
    qrScanner.requestPermission().then(setHasPermission, showError);
    // On a return from the settings, only read it: Android's prompt itself moves the app to the background.
    return appState.subscribe((isForeground) => {
      if (isForeground) {
        qrScanner.hasPermission().then(setHasPermission, showError);
      }
    });
  }, [appState, qrScanner, showError]);

  useEffect(
    () => (hasUnknownCode ? clock.setTimeout(() => setHasUnknownCode(false), UNKNOWN_CODE_NOTICE_MS) : undefined),
    [clock, hasUnknownCode],
  );

  function handleScan(payload: string): void {
    if (hasAcceptedCodeRef.current) {
      return;
    }
    for (const { parsePayload, openScreen } of QR_ACTIONS) {
      const value = parsePayload(payload);
      if (value !== null) {
        hasAcceptedCodeRef.current = true;
        playHaptic();
        openScreen(navigation, value);
        return;
      }
    }
    setHasUnknownCode(true);
  }

  return { Camera: qrScanner.Camera, hasPermission, hasUnknownCode, handleScan };
}
