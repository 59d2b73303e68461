import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import hi from 'i18n-iso-countries/langs/hi.json';
import vi from 'i18n-iso-countries/langs/vi.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js';

import type { AppLanguage } from '@/i18n/appLanguages';

const NAME_TABLES = { en, es, 'zh-Hans': zh, ar, hi, vi };
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export interface Country {
  code: CountryCode;
  name: string;
  flag: string;
  callingCode: string;
}

export function getDefaultCountry(regionCode: string | null): CountryCode {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : 'US';
}

export function getCountry(code: CountryCode, language: AppLanguage): Country {
  const namesByCode: Record<string, string | string[]> = NAME_TABLES[language].countries;
  return {
    code,
    name: [namesByCode[code]].flat()[0] ?? code,
    flag: code.replace(/./g, (letter) => String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET)),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

/** Leaves out the few calling regions that have no ISO 3166 name; their numbers can be typed with "+". */
export function listCountries(language: AppLanguage): Country[] {
  const collator = new Intl.Collator(language);
  return getCountries()
    .map((code) => getCountry(code, language))
    .filter((country) => country.name !== country.code)
    .sort((first, second) => collator.compare(first.name, second.name));
}
