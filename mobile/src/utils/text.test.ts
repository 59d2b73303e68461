import { getInitials, getTextDirection, isLargeEmojiText } from './text';

it.each([
  ['👍🏽', true],
  ['❤️ 🇪🇸 👨‍👩‍👧', true],
  ['😀😀😀😀', false],
  ['ok 👍', false],
  ['123', false],
])('isLargeEmojiText(%j) is %s', (text, expected) => {
  expect(isLargeEmojiText(text)).toBe(expected);
});

it.each([
  ['مرحبا Bo!', 'rtl'],
  ['12 שלום', 'rtl'],
  ['Bo مرحبا', 'ltr'],
])('runs %j from %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it.each([
  ['Jonas van Weber', 'JW'],
  ['Maya (work)', 'MW'],
  ['小明', '小'],
  ['👍🏽 fan', '👍🏽F'],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
