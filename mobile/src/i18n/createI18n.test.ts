import { createI18n } from './createI18n';

const BIDI_CONTROLS = /\p{Bidi_Control}/gu;

it.each([
  [1, 'عضو واحد'],
  [2, 'عضوان'],
  [3, '3 أعضاء'],
  [11, '11 عضوًا'],
  [100, '100 عضو'],
])('chooses the Arabic plural form for %d', (count, expectedText) => {
  expect(createI18n('ar').t('groups.memberCount', { count }).replace(BIDI_CONTROLS, '')).toBe(expectedText);
});

it('isolates a right-to-left name in a left-to-right sentence', () => {
  expect(createI18n('en').t('groups.typing.single', { name: 'مريم' })).toBe('\u200E\u2068مريم\u2069 is typing…');
});

it('isolates a left-to-right name in a right-to-left sentence', () => {
  expect(createI18n('ar').t('groups.typing.single', { name: 'Bo' })).toBe('\u200F\u2068Bo\u2069 يكتب…');
});
