import { buildSignUpRequest, createEmailAddress, createUser, requestCode } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { computeSha256 } from './digests';
import { devices, users } from '../../database/schema/accounts';

const server = await startSuiteServer();

async function dumpAccountRows(userId: string) {
  const rows = await server.context.database
    .select()
    .from(users)
    .innerJoin(devices, eq(devices.userId, users.id))
    .where(eq(users.id, userId));
  return JSON.stringify(rows);
}

it('assigns an eight-digit ID', async () => {
  const { account } = await createUser(server);

  expect(String(account.numericId)).toMatch(/^\d{8}$/);
});

it('normalises the e-mail address', async () => {
  const code = await requestCode(server, 'name@example.org');

  const response = await sendRequest(server.url, 'POST /auth/sign-up', {
    body: buildSignUpRequest({ address: '  Name@Example.org ', code }),
  });

  expect(response).toMatchObject({ status: 201, body: { account: { email: 'name@example.org' } } });
});

it('hashes the password with Argon2id', async () => {
  const { userId } = await createUser(server);

  expect(await dumpAccountRows(userId)).toContain('"passwordHash":"$argon2id$');
});

it('does not store the session token', async () => {
  const { userId, grant } = await createUser(server);

  expect(await dumpAccountRows(userId)).not.toContain(grant.token);
});

it('stores neither the phone number nor its plain digest', async () => {
  const { userId } = await createUser(server, { address: '+442079460001' });

  expect(await dumpAccountRows(userId)).not.toMatch(new RegExp(`2079460001|${computeSha256('+442079460001')}`));
});

it('leaves a phone account undiscoverable by default', async () => {
  const { account } = await createUser(server, { address: '+442079460002' });

  expect(account.discoverableByPhone).toBe(false);
});

it('refuses an address that has an account', async () => {
  const { address } = await createUser(server);

  await expect(createUser(server, { address })).rejects.toThrow('address_taken');
});

it('answers a code request alike whether or not the address has an account', async () => {
  const { address } = await createUser(server);

  const knownResponse = await sendRequest(server.url, 'POST /auth/codes', { body: { address } });
  const unknownResponse = await sendRequest(server.url, 'POST /auth/codes', {
    body: { address: createEmailAddress() },
  });

  expect(knownResponse).toEqual(unknownResponse);
});
