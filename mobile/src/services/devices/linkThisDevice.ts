import {
  DEVICE_LINK_LIFETIME_MS,
  formatDeviceLinkPayload,
  hasErrorCode,
  type DeviceLink,
  type SessionGrant,
} from '@tern/protocol';

import { collectLinkedSession, createDeviceLink } from '../api/devices';
import type { AppServices } from '../createAppServices';
import { isTransientError } from '../session/sessionScope';

const POLL_INTERVAL_MS = 1500;

export interface DeviceLinkCode {
  /** The text of the QR code. */
  payload: string;
  /** On the phone's clock. */
  expiresAt: number;
}

interface LinkOptions {
  signal: AbortSignal;
  onCode: (code: DeviceLinkCode) => void;
}

/** Creates one code after another until a signed-in device approves one, then starts the session. */
export async function linkThisDevice(
  { adapters: { clock, description }, auth: { http }, sessionManager }: AppServices,
  { signal, onCode }: LinkOptions,
): Promise<void> {
  /** Returns null when the link has expired or `signal` is aborted. */
  async function waitForGrant(link: DeviceLink, expiresAt: number): Promise<SessionGrant | null> {
    while (!signal.aborted) {
      try {
        const grant = await collectLinkedSession(http, link);
        if (grant) {
          return grant;
        }
      } catch (error) {
        if (hasErrorCode(error, 'device_link_expired')) {
          return null;
        }
        if (!isTransientError(error) || clock.now() >= expiresAt) {
          throw error;
        }
      }
      await new Promise<void>((resolve) => clock.setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  }

  while (!signal.aborted) {
    const link = await createDeviceLink(http, description);
    const expiresAt = clock.now() + DEVICE_LINK_LIFETIME_MS;
    onCode({ payload: formatDeviceLinkPayload(link.code), expiresAt });

    const grant = await waitForGrant(link, expiresAt);
    if (grant) {
      return sessionManager.startSession(grant);
    }
  }
}
