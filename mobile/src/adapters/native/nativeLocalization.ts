import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { Storage } from 'expo-sqlite/kv-store';
import { I18nManager } from 'react-native';

import type { Localization } from '../Localization';
import { nativeAppState } from './nativeAppState';

const OVERRIDE_KEY = 'languageOverride';

export const nativeLocalization: Localization = {
  getSystemLanguages: () => getLocales().map((locale) => locale.languageTag),
  // Android keeps the app running while its language is changed in the system settings.
  subscribe: nativeAppState.subscribe,
  getLanguageOverride: () => Storage.getItemSync(OVERRIDE_KEY),
  setLanguageOverride(languageTag) {
    if (languageTag === null) {
      Storage.removeItemSync(OVERRIDE_KEY);
    } else {
      Storage.setItemSync(OVERRIDE_KEY, languageTag);
    }
  },
  applyLanguage({ direction }) {
    const isRightToLeft = direction === 'rtl';
    // expo-localization's `supportsRTL` option must stay unset: it overwrites these two on every start.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // Safe area insets are physical sides, so `left` and `right` must keep their meaning.
    I18nManager.swapLeftAndRightInRTL(false);
    if (I18nManager.getConstants().isRTL !== isRightToLeft) {
      void reloadAppAsync(`Layout direction changed to ${direction}`);
    }
  },
};
