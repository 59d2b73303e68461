import { findMentionQuery } from './findMentionQuery';

it.each([
  ['@', ''],
  ['Thanks @Lu', 'Lu'],
  ['@Chen W', 'Chen W'],
  ['你好＠小明', '小明'],
  ['@Chen Wei and @Om', 'Om'],
  ['maya@example', undefined],
  ['https://example.org/@maya', undefined],
  ['Meet @ 8', undefined],
  ['@Chen\nhello', undefined],
])('finds in %j the query %j', (text, expectedQuery) => {
  expect(findMentionQuery(text, text.length)?.query).toBe(expectedQuery);
});

it('ends the range at the caret', () => {
  expect(findMentionQuery('Hi @Lu, welcome', 6)).toEqual({ query: 'Lu', start: 3, end: 6 });
});
