import { createTestAdapters } from '@tern/dev/mobile/createTestAdapters';

import { buildUserLookup } from './buildUserLookup';

const adapters = createTestAdapters();

it.each(['48210573', ' 4821 0573 ', 'ID 48210573', '４８２１０５７３'])('reads %j as an ID', async (text) => {
  expect(await buildUserLookup(adapters, text)).toMatchObject({ numericId: 48_210_573 });
});

it('sends a phone number only as its hash', async () => {
  expect(await buildUserLookup(adapters, '020 7946 0123')).toEqual({
    phoneHash: await adapters.crypto.computeSha256('+442079460123'),
  });
});

it.each(['Maya', 'maya@', '12'])('rejects %j', async (text) => {
  expect(await buildUserLookup(adapters, text)).toBeNull();
});
