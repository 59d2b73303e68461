import { getSearchTerms } from '@tern/protocol';

import { splitByTerms, trimLeadingRun } from './highlightTerms';

function formatSnippet(text: string, query: string) {
  const runs = trimLeadingRun(splitByTerms(text, getSearchTerms(query)));
  return runs.map((run) => (run.isMatch ? `<${run.text}>` : run.text)).join('');
}

it.each([
  ['Same time, Sam?', 'sam', '<Sam>e time, <Sam>?'],
  ['Un cafe\u0301 noir', 'café', 'Un <cafe\u0301> noir'],
  ['Straße frei', 'strasse ei', '<Straße> fr<ei>'],
  ['👍🏽 done', '👍', '<👍🏽> done'],
  ['我们明天去杭州开会', '杭州', '我们明天去<杭州>开会'],
  ['No match in this rather long line', 'zebra', 'No match in this rather long line'],
])('highlights %j for the query %j', (text, query, expectedSnippet) => {
  expect(formatSnippet(text, query)).toBe(expectedSnippet);
});

it('starts a snippet at a word shortly before the match', () => {
  expect(formatSnippet('Great, please send me the tracking number', 'number')).toBe('…me the tracking <number>');
});
