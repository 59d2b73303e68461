import { normalizeLanguageTag } from '@tern/protocol';

/** The languages that messages can be translated into, each under its own name. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ar: 'العربية',
  hi: 'हिन्दी',
  vi: 'Tiếng Việt',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  ru: 'Русский',
  uk: 'Українська',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
  th: 'ไทย',
  bn: 'বাংলা',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
};

export type LanguageTag = keyof typeof NATIVE_LANGUAGE_NAMES;

export const LANGUAGE_TAGS = Object.keys(NATIVE_LANGUAGE_NAMES) as LanguageTag[];

/** Maps any BCP 47 tag to a listed language, or to English. */
export function findClosestLanguage(languageTag: string): LanguageTag {
  return LANGUAGE_TAGS.find((tag) => tag === normalizeLanguageTag(languageTag)) ?? 'en';
}
