import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

import { computeSha256 } from '../accounts/digests';

const server = await startSuiteServer();
const searcher = await createUser(server);

it('finds a user by ID', async () => {
  const { account } = await createUser(server);

  expect(await searcher.callRoute('POST /users/lookup', { numericId: account.numericId })).toMatchObject([
    { id: account.id },
  ]);
});

it('finds a user by e-mail address in any case', async () => {
  const { address, userId } = await createUser(server);

  expect(await searcher.callRoute('POST /users/lookup', { email: ` ${address.toUpperCase()} ` })).toMatchObject([
    { id: userId },
  ]);
});

it.each([
  { address: '+442079460001', discoverableByPhone: true, expectedCount: 1 },
  { address: '+442079460002', discoverableByPhone: false, expectedCount: 0 },
])(
  'finds $expectedCount by phone when discoverableByPhone is $discoverableByPhone',
  async ({ expectedCount, ...fields }) => {
    await createUser(server, fields);

    expect(await searcher.callRoute('POST /users/lookup', { phoneHash: computeSha256(fields.address) })).toHaveLength(
      expectedCount,
    );
  },
);

it('leaves the e-mail address out of the profile', async () => {
  const { account, address } = await createUser(server);

  const profiles = await searcher.callRoute('POST /users/lookup', { numericId: account.numericId });

  expect(JSON.stringify(profiles)).not.toContain(address);
});

it('refuses a look-up without criteria', async () => {
  expect(await searcher.sendRequest('POST /users/lookup', {})).toMatchObject({ status: 400 });
});
