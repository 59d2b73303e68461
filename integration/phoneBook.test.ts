import { createFakeAddressBook } from '@tern/dev/mobile/createFakeAddressBook';
import { createTestAdapters } from '@tern/dev/mobile/createTestAdapters';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { ApiError } from '@tern/protocol';
import { computeSha256 } from '@tern/server/services/accounts/digests';
import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';

import type { AddressBookEntry } from '@/adapters/AddressBook';
import { createHttpClient } from '@/services/api/createHttpClient';
import { matchPhoneBook } from '@/services/friends/matchPhoneBook';

const server = await startSuiteServer();
const searcher = await createUser(server);
const zoe = await createUser(server, { address: '+442079460123', discoverableByPhone: true });

const LARGE_ADDRESS_BOOK = [
  ...range(4999).map((index) => ({ name: `Entry ${index}`, phoneNumbers: [`07700 9${10_000 + index}`] })),
  { name: 'Zoe', phoneNumbers: [zoe.address] },
];

async function matchEntries(entries: AddressBookEntry[]) {
  const adapters = createTestAdapters({ addressBook: createFakeAddressBook(entries) });
  await adapters.addressBook.requestAccess();
  const http = createHttpClient(server.url, { token: searcher.grant.token });
  const requestBodies: unknown[] = [];
  http.interceptors.request.use((request) => {
    requestBodies.push(request.data);
    return request;
  });

  const progressValues: number[] = [];
  const result = await matchPhoneBook({ adapters, http }, (progress) => progressValues.push(progress));
  return { ...result, requestBodies, progressValues };
}

it.each(['+44 (0)20 7946 0123', '020 7946 0123', '0044 20 7946 0123'])('matches %j on a UK phone', async (text) => {
  const { matches } = await matchEntries([{ name: 'Zoe from school', phoneNumbers: [text] }]);

  expect(matches).toMatchObject([{ entryName: 'Zoe from school', user: { id: zoe.userId } }]);
});

it('uploads nothing but one hash for each distinct number', async () => {
  const { requestBodies } = await matchEntries([
    { name: 'Zoe', phoneNumbers: ['020 7946 0123'] },
    { name: 'Zoe (work)', phoneNumbers: ['+44 20 7946 0123'] },
  ]);

  expect(requestBodies).toEqual([{ phoneHashes: [computeSha256(zoe.address)] }]);
});

it('skips a service code', async () => {
  const { requestBodies } = await matchEntries([{ name: 'Balance', phoneNumbers: ['*123#'] }]);

  expect(requestBodies).toEqual([]);
});

it('lists an entry without a name under its number', async () => {
  const { matches } = await matchEntries([{ name: '', phoneNumbers: ['020 7946 0123'] }]);

  expect(matches).toMatchObject([{ entryName: zoe.address }]);
});

it('matches the last of 5,000 entries', async () => {
  const { matches } = await matchEntries(LARGE_ADDRESS_BOOK);

  expect(matches).toMatchObject([{ entryName: 'Zoe' }]);
});

it('reports the progress of 5,000 entries in steps below 10%', async () => {
  const { progressValues } = await matchEntries(LARGE_ADDRESS_BOOK);

  const steps = [...progressValues, 1].map((progress, index) => progress - (progressValues[index - 1] ?? 0));
  expect(Math.max(...steps)).toBeLessThan(0.1);
});

describe('at the daily limit', () => {
  function refuseHashes() {
    return vi
      .spyOn(server.context.rateLimiter, 'consumePoints')
      .mockRejectedValue(new ApiError('rate_limited', 'phoneBookHashes is exhausted', 3600));
  }

  afterEach(() => vi.restoreAllMocks());

  it('returns the matches of the accepted batches as incomplete', async () => {
    refuseHashes().mockResolvedValueOnce();

    const result = await matchEntries(LARGE_ADDRESS_BOOK.slice(-1001).toReversed());

    expect(result).toMatchObject({ matches: [{ entryName: 'Zoe' }], isIncomplete: true });
  });

  it('rejects if no batch is accepted', async () => {
    refuseHashes();

    await expect(matchEntries(LARGE_ADDRESS_BOOK.slice(-1))).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
