import { getPlaceholdersByKey } from '@tern/dev/getPlaceholdersByKey';
import { mapValues, without } from 'es-toolkit';

import { APP_LANGUAGES } from './appLanguages';
import { CATALOGUES } from './catalogues';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const englishPlaceholders = getPlaceholdersByKey(CATALOGUES.en);

function listExpectedKeys(language: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  // In English, `_zero` is not a plural form but i18next's separate text for 0, which every language needs.
  return Object.keys(englishPlaceholders).flatMap((key) =>
    pluralCategories.map((category) => key.replace(/_(one|other)$/, `_${category}`)),
  );
}

function listPermissionKeys(language: string) {
  return Object.keys(getPlaceholdersByKey(jest.requireActual(`../../locales/${language}.json`)));
}

describe.each(APP_LANGUAGES)('%s', (language) => {
  const placeholders = getPlaceholdersByKey(CATALOGUES[language]);

  /** Arabic says 1 and 2 with the noun's form alone, and a text for 0 needs no number. */
  function omitOptionalCount(names: string[], key: string) {
    return (language === 'ar' ? /_(zero|one|two)$/ : /_zero$/).test(key) ? without(names, 'count') : names;
  }

  it('has exactly the English keys, in each of its plural forms', () => {
    expect(new Set(Object.keys(placeholders))).toEqual(new Set(listExpectedKeys(language)));
  });

  it('has the English placeholders in each text', () => {
    const expected = mapValues(
      placeholders,
      (_names, key) => englishPlaceholders[key.replace(PLURAL_SUFFIX, '_other')] ?? [],
    );

    expect(mapValues(placeholders, omitOptionalCount)).toEqual(mapValues(expected, omitOptionalCount));
  });

  it('has each permission prompt', () => {
    expect(listPermissionKeys(language)).toEqual(listPermissionKeys('en'));
  });
});
