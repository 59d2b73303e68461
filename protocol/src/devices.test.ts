import { expect, it } from 'vitest';

import { formatDeviceLinkPayload, parseDeviceLinkPayload } from './devices';

const CODE = 'Zm9vYmFy-Zm9vYmFy_Zm9v';

it('reads the code from its own payload', () => {
  expect(parseDeviceLinkPayload(formatDeviceLinkPayload(CODE))).toBe(CODE);
});

it('formats a payload that is not a URL', () => {
  expect(URL.canParse(formatDeviceLinkPayload(CODE))).toBe(false);
});

it.each([`tern://device-links/${CODE}`, CODE, 'tern-device-link ../../account/deletion', ''])(
  'rejects %j',
  (payload) => {
    expect(parseDeviceLinkPayload(payload)).toBeNull();
  },
);
