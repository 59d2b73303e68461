import {
  capabilitiesSchema,
  CODE_RESEND_INTERVAL_SECONDS,
  sessionGrantSchema,
  type Capabilities,
} from '@tern/protocol';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { getAppLanguage } from '@/i18n/appLanguages';
import { findClosestLanguage } from '@/utils/languages';

import type { SessionManager } from './createSessionManager';
import { createHttpClient, type HttpClient } from '../api/createHttpClient';

/** What a one-time code is being entered for. */
export type CodeIntent =
  | { type: 'signUp'; address: string; displayName: string; password: string; discoverableByPhone: boolean }
  | { type: 'signIn'; address: string }
  | { type: 'resetPassword'; address: string; password: string };

const PATH_BY_INTENT_TYPE = {
  signUp: '/auth/sign-up',
  signIn: '/auth/sign-in/code',
  resetPassword: '/auth/password-reset',
};

/** The requests of a device that is not signed in. A successful one starts the session. */
export interface AuthService {
  http: HttpClient;
  fetchCapabilities: () => Promise<Capabilities>;
  /** Does nothing while the unused code that was last sent to `address` is too recent to be replaced. */
  requestCode: (address: string) => Promise<void>;
  /** The time from which another code can be sent to `address`. */
  getResendTime: (address: string) => number;
  /** Lets `requestCode` send a new code to `address` at once. */
  markCodeUsed: (address: string) => void;
  submitCode: (intent: CodeIntent, code: string) => Promise<void>;
  signInWithPassword: (address: string, password: string) => Promise<void>;
}

export function createAuthService(
  adapters: DeviceAdapters,
  apiUrl: string,
  sessionManager: SessionManager,
): AuthService {
  const { clock, description: device, locale } = adapters;
  const http = createHttpClient(apiUrl);
  const resendTimes = new Map<string, number>();

  function getResendTime(address: string): number {
    return resendTimes.get(address) ?? 0;
  }

  function markCodeUsed(address: string): void {
    resendTimes.delete(address);
  }

  return {
    http,
    async fetchCapabilities() {
      const response = await http.get('/capabilities');
      return capabilitiesSchema.parse(response.data);
    },
    async requestCode(address) {
      if (clock.now() >= getResendTime(address)) {
        await http.post('/auth/codes', { address, language: getAppLanguage(adapters.localization) });
        resendTimes.set(address, clock.now() + CODE_RESEND_INTERVAL_SECONDS * 1000);
      }
    },
    getResendTime,
    markCodeUsed,
    async submitCode({ type, ...fields }, code) {
      const preferredLanguage = findClosestLanguage(locale.languageTag);
      const response = await http.post(PATH_BY_INTENT_TYPE[type], { ...fields, code, device, preferredLanguage });
      markCodeUsed(fields.address);
      await sessionManager.startSession(sessionGrantSchema.parse(response.data), type === 'signUp');
    },
    async signInWithPassword(address, password) {
      const response = await http.post('/auth/sign-in/password', { address, password, device });
      await sessionManager.startSession(sessionGrantSchema.parse(response.data));
    },
  };
}
