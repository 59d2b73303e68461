import { parseLinkAddress, toggleStyle } from './composerFormatting';

/** Braces mark the selection. */
function parseInput(markedText: string) {
  const selection = { start: markedText.indexOf('{'), end: markedText.indexOf('}') - 1 };
  return { text: markedText.replace(/[{}]/g, ''), mentions: [], selection };
}

it.each([
  ['**', 'a {warm} coat', 'a **{warm}** coat'],
  ['**', 'a{ warm }coat', 'a **{warm}** coat'],
  ['**', 'a wa{}rm coat', 'a **{warm}** coat'],
  ['**', 'a **{warm}** coat', 'a {warm} coat'],
  ['**', '{a **warm** coat}', '**{a warm coat}**'],
  ['**', 'a {}', 'a **{}**'],
  ['**', 'a **{}**', 'a {}'],
  ['**', 'https://{example}.org', '**{https://example.org}**'],
  ['_', 'un{real}', '_{unreal}_'],
  ['_', '我们{明天}去', '我们_{明天}_去'],
  ['_', '**{warm}**', '**_{warm}_**'],
] as const)('toggles %s in %j', (marker, markedText, expectedText) => {
  expect(toggleStyle(parseInput(markedText), marker)).toEqual(parseInput(expectedText));
});

it.each([
  [' example.org/a b ', 'https://example.org/a%20b'],
  ['http://example.org/:)', 'http://example.org/:%29'],
  ['bo@example.org', 'mailto:bo@example.org'],
  ['+44 (0)20 7946-0123', 'tel:+442079460123'],
  ['javascript:alert(1)', undefined],
  ['hello', undefined],
  ['', undefined],
])('parses the link address %j', (address, expectedUrl) => {
  expect(parseLinkAddress(address)).toBe(expectedUrl);
});
