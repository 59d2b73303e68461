import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { Localization } from '@/adapters/Localization';

const OVERRIDE_KEY = 'languageOverride';

const rootAttributeStore = createStore(() => ({ lang: 'en', dir: 'ltr' }));

export const browserLocalization: Localization = {
  getSystemLanguages: () => [...navigator.languages],
  subscribe(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
  getLanguageOverride: () => sessionStorage.getItem(OVERRIDE_KEY),
  setLanguageOverride(languageTag) {
    if (languageTag === null) {
      sessionStorage.removeItem(OVERRIDE_KEY);
    } else {
      sessionStorage.setItem(OVERRIDE_KEY, languageTag);
    }
  },
  applyLanguage({ languageTag, direction }) {
    const attributes = { lang: languageTag, dir: direction };
    Object.assign(document.documentElement, attributes);
    rootAttributeStore.setState(attributes);
  },
};

/** react-native-web resolves `start` and `end` styles from the nearest view with `dir`, not from the document. */
export function BrowserDirectionRoot({ children }: PropsWithChildren): ReactNode {
  const attributes = useStore(rootAttributeStore);
  return (
    <View style={{ flex: 1 }} {...attributes}>
      {children}
    </View>
  );
}
