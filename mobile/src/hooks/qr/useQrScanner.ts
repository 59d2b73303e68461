import { parseDeviceLinkPayload, parseProfileLink } from '@tern/protocol';
import { useEffect, useRef, useState } from 'react';

import type { QrScanner } from '@/adapters/QrScanner';
import { useAdapters } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';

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
    const userId = parseProfileLink(payload);
    const code = parseDeviceLinkPayload(payload);
    if (userId !== null) {
      navigation.replace('Profile', { userId });
    } else if (code !== null) {
      navigation.replace('ConfirmDeviceLink', { code });
    } else {
      setHasUnknownCode(true);
      return;
    }
    hasAcceptedCodeRef.current = true;
    playHaptic();
  }

  return { Camera: qrScanner.Camera, hasPermission, hasUnknownCode, handleScan };
}
