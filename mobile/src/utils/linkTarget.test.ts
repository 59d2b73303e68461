import { formatLinkTarget, isTargetVisible } from './linkTarget';

it.each([
  ['https://example.org', 'https://example.org', true],
  ['https://www.example.org', 'www.example.org', true],
  ['https://other.example', 'https://bank.example', false],
  ['https://bank.example@other.example', 'https://bank.example@other.example', false],
])('decides whether %s is visible in the label %s', (url, label, expected) => {
  expect(isTargetVisible(url, label)).toBe(expected);
});

it.each([
  ['https://bank.example@other.example/@a', 'https://other.example/@a'],
  ['https://example.org/\u202Efdp.exe', 'https://example.org/%E2%80%AEfdp.exe'],
  [`https://example.org/${'a'.repeat(300)}`, `https://example.org/${'a'.repeat(199)}…`],
  ['mailto:bo@example.org', 'mailto:bo@example.org'],
])('formats target %#', (url, expectedText) => {
  expect(formatLinkTarget(url)).toBe(expectedText);
});
