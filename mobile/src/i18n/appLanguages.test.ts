import { createFakeLocalization } from '@tern/dev/mobile/createFakeLocalization';

import { createNameCollator, getAppLanguage } from './appLanguages';

it.each([
  [['es-MX'], 'es'],
  [['zh-CN'], 'zh-Hans'],
  [['ar-EG', 'en-US'], 'ar'],
  [['fr-FR', 'vi-VN'], 'vi'],
  [['he-IL'], 'en'],
])('follows the phone languages %j with %s', (systemLanguages, expectedLanguage) => {
  expect(getAppLanguage(createFakeLocalization(systemLanguages))).toBe(expectedLanguage);
});

it('prefers the override to the phone language', () => {
  const localization = createFakeLocalization(['es-MX']);

  localization.setLanguageOverride('hi');

  expect(getAppLanguage(localization)).toBe('hi');
});

it.each([
  ['es', ['Nuria', 'Ñandú', 'Óscar']],
  ['zh-Hans', ['陈伟', '李娜', '张敏']],
  ['vi', ['Dung', 'Đạt', 'Em']],
])('sorts names in the order of %s', (language, expectedNames) => {
  const localization = createFakeLocalization();
  localization.setLanguageOverride(language);
  const locale = { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true };

  const names = [...expectedNames].reverse().sort(createNameCollator({ localization, locale }).compare);

  expect(names).toEqual(expectedNames);
});
