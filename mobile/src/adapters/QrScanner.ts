import type { ComponentType } from 'react';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan: (payload: string) => void;
}

export interface QrScanner {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if it may, and resolves to whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  /** The back camera's preview, which fills its parent. */
  Camera: ComponentType<QrCameraProps>;
}
