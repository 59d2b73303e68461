import { expect, it } from 'vitest';

import { maskLinks, restoreLinks } from './maskLinks';

const MENTION = '[@Sol](tern://users/7e000000-0000-4000-8000-000000000001)';

it.each([
  ['Mira https://example.org/Plan_-_viaje_(borrador).', 'Mira {0}.'],
  [`Hola ${MENTION}, lee [el plan](https://example.org)`, 'Hola {0}, lee {1}'],
  ['Usa {7} aquí', 'Usa {0} aquí'],
  ['Es **muy** _caro_', 'Es muy caro'],
])('masks %s', (text, expectedText) => {
  expect(maskLinks(text, true).maskedText).toBe(expectedText);
});

it.each([
  ['reordered', '{1} by {0}', `https://example.org by ${MENTION}`],
  ['spaced', '{ 0 } see { 1}', `${MENTION} see https://example.org`],
  ['dropped', '{0} see this', `${MENTION} see this https://example.org`],
  ['joined to words', '{0}，请看{1}吧', `${MENTION}，请看 https://example.org 吧`],
])('restores placeholders that the translator %s', (_change, maskedText, expectedText) => {
  expect(restoreLinks({ maskedText, links: [MENTION, 'https://example.org'] })).toBe(expectedText);
});
