import { noop } from 'es-toolkit';

import type { Localization } from '@/adapters/Localization';

export function createFakeLocalization(systemLanguages: string[] = ['en-GB']): Localization {
  let languageOverride: string | null = null;
  return {
    getSystemLanguages: () => systemLanguages,
    subscribe: () => noop,
    getLanguageOverride: () => languageOverride,
    setLanguageOverride(languageTag) {
      languageOverride = languageTag;
    },
    applyLanguage: noop,
  };
}
