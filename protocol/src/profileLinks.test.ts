import { expect, it } from 'vitest';

import { formatProfileLink, parseProfileLink } from './profileLinks';

const USER_ID = '3f2b8c1e-7a4d-4e5f-9b6a-0c1d2e3f4a5b';
const LINK = formatProfileLink(USER_ID);

it.each([LINK, ` ${LINK}\n`, LINK.toUpperCase(), `${LINK}/`, `${LINK}?source=poster`])('reads the id in %j', (link) => {
  expect(parseProfileLink(link)).toBe(USER_ID);
});

it.each(['tern://users/', 'tern://users/42', `${LINK}/../../account`, `https://example.org/users/${USER_ID}`])(
  'rejects %j',
  (link) => {
    expect(parseProfileLink(link)).toBeNull();
  },
);
