import type { StackNavigationProp } from '@react-navigation/stack';
import { parseDeviceLinkPayload, parseProfileLink } from '@tern/protocol';

import type { StackParams } from '@/navigation/routes';

interface QrAction {
  /** Returns the value that a payload of this kind carries, or null for any other payload. */
  parsePayload: (payload: string) => string | null;
  /** Replaces the scanner with the screen for `value`. */
  openScreen: (navigation: StackNavigationProp<StackParams>, value: string) => void;
}

/** The kinds of QR code that the scanner accepts. Links from other apps do not go through this table. */
export const QR_ACTIONS: QrAction[] = [
  { parsePayload: parseProfileLink, openScreen: (navigation, userId) => navigation.replace('Profile', { userId }) },
  {
    parsePayload: parseDeviceLinkPayload,
    openScreen: (navigation, code) => navigation.replace('ConfirmDeviceLink', { code }),
  },
];
