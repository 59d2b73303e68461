import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatMention } from './links';
import { createTextContent, getMentionedUserIds, getPlainText, parseMessageText } from './richText';

const USER_ID = '6f1c2a34-0b5d-4e6f-8a7b-9c0d1e2f3a4b';
const LITERAL_TEXTS = [
  '20*30*15',
  '2**10 + x**2',
  'user_id_list',
  '__init__',
  '_id and _rev',
  'src/_private_/index',
  '¯\\_(ツ)_/¯',
  '# 1',
  '1. go',
  '> quote',
  '`code` ~~gone~~ &amp;',
  '<b>x</b>',
  'C:\\temp\\new',
  'one\n\n    two',
  'items[0](x)',
  'a ** b ** c',
  'https://example.org/Plan_-_Spring_trip_(draft)',
  'https://example.org/_a_/b',
];

function parseMarkup(body: string) {
  return parseMessageText({ kind: 'richtext', body });
}

function listUrls(body: string) {
  return parseMessageText(createTextContent(body)).flatMap((span) => span.url ?? []);
}

describe('literal text', () => {
  it.each(LITERAL_TEXTS)('sends %j as plain text', (body) => {
    expect(createTextContent(body)).toEqual({ kind: 'text', body });
  });

  it.each(LITERAL_TEXTS)('keeps %j beside bold text', (text) => {
    expect(getPlainText(createTextContent(`**Note** ${text} **end**`))).toBe(`Note ${text} end`);
  });

  it('removes nothing but markers from text without a labelled link', () => {
    const fragments = fc.array(
      fc.constantFrom('**', '*', '_', ' ', '\n', 'a', '1', '(', ')', '.', '会', 'https://a.org/', 'www.'),
    );
    fc.assert(
      fc.property(fragments, (parts) => {
        const body = parts.join('');
        expect(getPlainText({ kind: 'richtext', body }).replace(/[*_]/g, '')).toBe(body.replace(/[*_]/g, ''));
      }),
    );
  });

  it('reads no markup in a caption', () => {
    expect(getPlainText({ kind: 'photo', body: '**a**' })).toBe('**a**');
  });
});

describe('styles', () => {
  it.each([
    ['a **warm** coat', { text: 'warm', isBold: true, isItalic: false }],
    ['un**real**', { text: 'real', isBold: true }],
    ['**50%** off', { text: '50%', isBold: true }],
    ['free _all evening_.', { text: 'all evening', isBold: false, isItalic: true }],
    ['**_both_**', { text: 'both', isBold: true, isItalic: true }],
    ['_**8**_', { text: '8', isBold: true, isItalic: true }],
    ['我们_明天_去', { text: '明天', isItalic: true }],
    ['**two\nlines**', { text: 'two\nlines', isBold: true }],
    ['_https://example.org/a_', { text: 'https://example.org/a', isItalic: true }],
    ['[**plan**](https://example.org)', { text: 'plan', isBold: true, url: 'https://example.org' }],
  ])('parses %j', (body, expectedSpan) => {
    expect(parseMarkup(body)).toContainEqual(expect.objectContaining(expectedSpan));
  });
});

describe('links', () => {
  it.each([
    ['See https://example.org/a.', 'https://example.org/a'],
    ['(https://example.org/a), then', 'https://example.org/a'],
    ['Is it https://example.org/?q=1?!', 'https://example.org/?q=1'],
    ['看https://example.org/a。好', 'https://example.org/a'],
    ['“https://example.org/a”', 'https://example.org/a'],
    ['www.example.org, right?', 'https://www.example.org'],
    ['(https://example.org/Plan_-_Spring_trip_(draft)).', 'https://example.org/Plan_-_Spring_trip_(draft)'],
    ['[plan](https://example.org/Trip_(draft))', 'https://example.org/Trip_(draft)'],
    ['[https://bank.example](https://other.example)', 'https://other.example'],
    ['[mail](mailto:bo@example.org)', 'mailto:bo@example.org'],
    ['[call](tel:+442079460123)', 'tel:+442079460123'],
  ])('finds the URL in %j', (body, expectedUrl) => {
    expect(listUrls(body)).toEqual([expectedUrl]);
  });

  it.each(['[a](javascript:alert(1))', '[a](file:///etc/hosts)', '[a](intent://x)', 'awww.nice', 'https://'])(
    'finds no link in %j',
    (body) => {
      expect(listUrls(body)).toEqual([]);
    },
  );
});

describe('mentions', () => {
  const content = createTextContent(`${formatMention({ userId: USER_ID, name: '小明华 [QA]' })} and @小明`);

  it('lists only the users who were chosen by id', () => {
    expect(getMentionedUserIds(content)).toEqual([USER_ID]);
  });

  it('shows the name in plain text', () => {
    expect(getPlainText(content)).toBe('@小明华 (QA) and @小明');
  });

  it('lists nobody for a forwarded message', () => {
    expect(getMentionedUserIds({ ...content, details: { isForwarded: true } })).toEqual([]);
  });
});
