import { createI18n } from './createI18n';
import { createTimeFormatter } from './timeFormatter';

const NOW = new Date(2027, 0, 15, 9, 41).getTime();
const formatter = createTimeFormatter(createI18n().t, true, 'en');

it.each([
  [new Date(2027, 0, 15, 0, 5), '0:05'],
  [new Date(2027, 0, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 12), 'Tue'],
  [new Date(2027, 0, 8), '8 Jan'],
  [new Date(2026, 11, 30), '30 Dec 2026'],
])('formats the list time %s as %s', (date, expectedText) => {
  expect(formatter.formatListTime(date.getTime(), NOW)).toBe(expectedText);
});

it.each([
  [new Date(2027, 0, 15, 9, 42), 'Last seen just now'],
  [new Date(2027, 0, 15, 9, 40), 'Last seen 1 minute ago'],
  [new Date(2027, 0, 15, 7, 0), 'Last seen 2 hours ago'],
  [new Date(2027, 0, 12), 'Last seen Tuesday'],
])('formats the last-seen time %s as %s', (date, expectedText) => {
  expect(formatter.formatLastSeen(date.getTime(), NOW)).toBe(expectedText);
});

it.each([
  ['es', '30 de diciembre de 2026'],
  ['zh-Hans', '2026年12月30日'],
  ['ar', '30 ديسمبر 2026'],
  ['hi', '30 दिसंबर 2026'],
  ['vi', '30 tháng 12, 2026'],
] as const)('formats a date in %s as %s', (language, expectedText) => {
  const { formatDay } = createTimeFormatter(createI18n(language).t, true, language);

  expect(formatDay(new Date(2026, 11, 30).getTime(), NOW)).toBe(expectedText);
});
