import { normalizeLanguageTag } from '@tern/protocol';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { Direction, Localization } from '@/adapters/Localization';

/** The languages of the interface. */
export const APP_LANGUAGES = ['en', 'es', 'zh-Hans', 'ar', 'hi', 'vi'] as const;

export type AppLanguage = (typeof APP_LANGUAGES)[number];

function findAppLanguage(languageTag: string): AppLanguage | undefined {
  return APP_LANGUAGES.find((language) => language === normalizeLanguageTag(languageTag));
}

/** The first of the phone's languages that has a catalogue, or English. */
export function getSystemLanguage(localization: Localization): AppLanguage {
  return localization.getSystemLanguages().map(findAppLanguage).find(Boolean) ?? 'en';
}

export function getAppLanguage(localization: Localization): AppLanguage {
  return findAppLanguage(localization.getLanguageOverride() ?? '') ?? getSystemLanguage(localization);
}

export function getLanguageDirection(language: AppLanguage): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Without an override it uses the phone's alphabet, also when that language has no catalogue. */
export function createNameCollator({
  localization,
  locale,
}: Pick<DeviceAdapters, 'localization' | 'locale'>): Intl.Collator {
  return new Intl.Collator(localization.getLanguageOverride() ?? locale.languageTag);
}
