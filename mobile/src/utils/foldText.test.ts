import { foldText } from './foldText';

it('does not fold a short text', () => {
  expect(foldText('Hello\nagain')).toBeNull();
});

it('folds after six lines', () => {
  expect(foldText('1\n2\n3\n4\n5\n6\n7')).toBe('1\n2\n3\n4\n5\n6…');
});

it('never cuts inside a character', () => {
  expect(foldText('👍🏽'.repeat(300))).toBe(`${'👍🏽'.repeat(220)}…`);
});

it('leaves out a URL that the cut would shorten', () => {
  expect(foldText(`${'a'.repeat(200)} https://example.com.example.org/page`)).toBe(`${'a'.repeat(200)}…`);
});
