// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit';
import { createInstance, type i18n } from 'i18next';

import type { Direction } from '@/adapters/Localization';
import { getTextDirection } from '@/utils/text';

import { getLanguageDirection, type AppLanguage } from './appLanguages';
import { CATALOGUES } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof CATALOGUES.en };
  }
}

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a `value` that runs against `sentenceDirection`, such as a name, from reordering the words around it. */
function isolateValue(value: string, sentenceDirection: Direction): string {
  return getTextDirection(value) === sentenceDirection
    ? value
    : DIRECTION_MARKS[sentenceDirection] + FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE;
}

export function createI18n(language: AppLanguage = 'en'): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: mapValues(CATALOGUES, (translation) => ({ translation })),
    initAsync: false,
    // Replaces HTML escaping, whose entities React Native would show as text.
    interpolation: { escape: (value) => isolateValue(value, getLanguageDirection(language)) },
  });
  return instance;
}
