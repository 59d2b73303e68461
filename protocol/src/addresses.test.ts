import { expect, it } from 'vitest';

import { normalizeAddress } from './addresses';

it.each([
  '  Name@Example.org ',
  'name＠example.org',
  'Maya L <Name@example.org>',
  'mailto:name@example.org',
  '\u200Ename@example.org\n',
])('normalises the e-mail address %j', (input) => {
  expect(normalizeAddress(input)).toBe('name@example.org');
});

it.each([
  '+44 (0)20 7946 0123',
  '020 7946 0123',
  '0044 20 7946 0123',
  '020 7946 0123,,1234#',
  '\u202A+44 20‑7946‑0123\u202C',
  '٠٢٠٧٩٤٦٠١٢٣',
])('normalises the UK number %j', (input) => {
  expect(normalizeAddress(input, 'GB')).toBe('+442079460123');
});

it.each(['*123#', '123', 'name@', 'name', '', 'A <a@example.org>, B <b@example.org>'])('rejects %j', (input) => {
  expect(normalizeAddress(input, 'GB')).toBeNull();
});
