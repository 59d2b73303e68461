import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { computeSha256 } from '../accounts/digests';

const server = await startSuiteServer({ environment: { RATE_LIMITS: '' } });
const searcher = await createUser(server);
const discoverableUser = await createUser(server, { address: '+442079460001', discoverableByPhone: true });

function matchNumbers(client: TestClient, phoneNumbers: string[]) {
  return client.sendRequest('POST /users/phone-matches', { phoneHashes: phoneNumbers.map(computeSha256) });
}

it('returns a discoverable user with the hash that matched', async () => {
  const { body } = await matchNumbers(searcher, ['+442079460999', discoverableUser.address]);

  expect(body).toMatchObject([
    { phoneHash: computeSha256(discoverableUser.address), user: { id: discoverableUser.userId } },
  ]);
});

it('never matches an undiscoverable user', async () => {
  const { address } = await createUser(server, { address: '+442079460002' });

  expect(await matchNumbers(searcher, [address])).toMatchObject({ body: [] });
});

it('leaves out the caller', async () => {
  expect(await matchNumbers(discoverableUser, [discoverableUser.address])).toMatchObject({ body: [] });
});

it('refuses a plain phone number', async () => {
  const response = await searcher.sendRequest('POST /users/phone-matches', { phoneHashes: [discoverableUser.address] });

  expect(response).toMatchObject({ status: 400 });
});

it('refuses 1,001 hashes in a request', async () => {
  expect(await matchNumbers(searcher, range(1001).map(String))).toMatchObject({ status: 400 });
});

it('refuses the 20,001st hash of a day', async () => {
  const user = await createUser(server);
  await Promise.all(range(20).map(() => matchNumbers(user, range(1000).map(String))));

  expect(await matchNumbers(user, [discoverableUser.address])).toMatchObject({ body: { code: 'rate_limited' } });
});
