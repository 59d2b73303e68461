import { describe, expect, it } from 'vitest';

import { codeSchema } from './accounts';
import { messageBodySchema } from './messages';
import { foldForSearch, truncateGraphemes } from './text';
import { displayNameSchema } from './users';

describe('displayNameSchema', () => {
  it.each([
    ['  Maya   Lindqvist\n', 'Maya Lindqvist'],
    ['Ma\u202Eya\u0007', 'Maya'],
    ['Luci\u0301a', 'Lucía'],
    ['A\0B\uD800', 'AB\uFFFD'],
    ['👍🏽'.repeat(30), '👍🏽'.repeat(30)],
    ['👨‍👩‍👧', '👨‍👩‍👧'],
  ])('parses %j as %j', (input, expected) => {
    expect(displayNameSchema.parse(input)).toBe(expected);
  });

  it.each(['', ' \u200B ', '\u3164 \u2060', 'a'.repeat(31), `a${'\u0301'.repeat(1000)}`])(
    'rejects input %#',
    (input) => {
      expect(displayNameSchema.safeParse(input).success).toBe(false);
    },
  );
});

describe('messageBodySchema', () => {
  it('keeps line breaks', () => {
    expect(messageBodySchema.parse('one\n\ntwo')).toBe('one\n\ntwo');
  });

  it('accepts 10,000 emoji', () => {
    expect(messageBodySchema.safeParse('👍🏽'.repeat(10_000)).success).toBe(true);
  });

  it('names the limit when the text is too long', () => {
    expect(() => messageBodySchema.parse('a'.repeat(10_001))).toThrow('at most 10000 characters');
  });
});

it.each(['482 915', ' 482-915\n', '４８２９１５', '٤٨٢٩١٥', '४८२९१५'])('parses the code %j', (input) => {
  expect(codeSchema.parse(input)).toBe('482915');
});

it('truncates between visible characters', () => {
  expect(truncateGraphemes('👍🏽👨‍👩‍👧é', 2)).toBe('👍🏽👨‍👩‍👧');
});

it.each([
  ['Lucía', 'lucia'],
  ['ĐÀ NẴNG', 'da nang'],
  ['杭州', '杭州'],
])('folds %s to %s for search', (input, expected) => {
  expect(foldForSearch(input)).toBe(expected);
});

it.each([
  ['ज़रूर', 'जरूर'],
  ['مصطفى', 'مصطفي'],
  ['فاطمة', 'فاطمه'],
  ['\u2764\uFE0F', '\u2764'],
])('folds %s like its other spelling %s', (firstSpelling, secondSpelling) => {
  expect(foldForSearch(firstSpelling)).toBe(foldForSearch(secondSpelling));
});
