import englishNames from 'i18n-iso-countries/langs/en.json';
import { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js';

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

export function getCountry(code: CountryCode): Country {
  const namesByCode: Record<string, string | string[]> = englishNames.countries;
  return {
    code,
    name: [namesByCode[code]].flat()[0] ?? code,
    flag: code.replace(/./g, (letter) => String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET)),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

/** Leaves out the few calling regions that have no ISO 3166 name; their numbers can be typed with "+". */
export function listCountries(): Country[] {
  const collator = new Intl.Collator();
  return getCountries()
    .map(getCountry)
    .filter((country) => country.name !== country.code)
    .sort((first, second) => collator.compare(first.name, second.name));
}
