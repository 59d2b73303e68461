import { normalizeLanguageTag } from '@tern/protocol';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';

import { CATALOGUES } from './catalogues';
import { en } from './en';

export type Translate = (key: keyof typeof en, values?: Record<string, string>) => string;

const i18n = createInstance();
void i18n.init({
  fallbackLng: 'en',
  resources: mapValues(CATALOGUES, (translation) => ({ translation })),
  initAsync: false,
  // A notification is plain text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

/** `language` is a BCP 47 tag. One without a catalogue gets English. */
export function getTranslate(language: string): Translate {
  return (key, values) => i18n.t(key, { lng: normalizeLanguageTag(language), defaultValue: en[key], replace: values });
}
