import type { Unsubscribe } from './DeviceAdapters';

export type Direction = 'ltr' | 'rtl';

/** Its reads are synchronous, so that the first frame is already in the right language. */
export interface Localization {
  /** The phone's languages as BCP 47 tags, in order of preference. */
  getSystemLanguages: () => string[];
  /** Calls `listener` when the phone's languages may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
  /** Belongs to the phone and not to an account, so it survives a sign-out. */
  getLanguageOverride: () => string | null;
  setLanguageOverride: (languageTag: string | null) => void;
  /** Passes the app's language to the platform. On a phone, a change of `direction` restarts the app. */
  applyLanguage: (language: { languageTag: string; direction: Direction }) => void;
}
