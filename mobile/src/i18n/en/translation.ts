export const translation = {
  translate: 'Translate',
  hide: 'Hide translation',
  translating: 'Translating…',
  translated: 'Translated',
  translatedFrom: 'Translated from {{language}}',
  alreadyInYourLanguage: 'Already in your language',
  nothingToTranslate: 'Nothing to translate',
  needsConnection: 'Translation needs a connection',
  autoTranslate: 'Auto-translate',
  stopAutoTranslate: 'Stop translating',
  autoTranslateOn: 'Messages in other languages will be translated',
  autoTranslateOff: 'Auto-translate is off',
} as const;
