import { createEmailAddress, createUser, requestCode, TEST_DEVICE } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

function signIn(address: string, code: string) {
  return sendRequest(server.url, 'POST /auth/sign-in/code', { body: { address, code, device: TEST_DEVICE } });
}

async function createUserWithCode() {
  const { address, userId } = await createUser(server);
  const code = await requestCode(server, address);
  return { address, userId, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

it('signs in with the right code', async () => {
  const { address, userId, code } = await createUserWithCode();

  expect(await signIn(address, code)).toMatchObject({ status: 200, body: { account: { id: userId } } });
});

it('answers a wrong code with 401', async () => {
  const { address, wrongCode } = await createUserWithCode();

  expect(await signIn(address, wrongCode)).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
});

it('accepts a code once, also under concurrent requests', async () => {
  const { address, code } = await createUserWithCode();

  const responses = await Promise.all([signIn(address, code), signIn(address, code)]);

  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 401]);
});

it('refuses the right code after 5 wrong attempts', async () => {
  const { address, code, wrongCode } = await createUserWithCode();
  await Promise.all(range(5).map(() => signIn(address, wrongCode)));

  expect(await signIn(address, code)).toMatchObject({ status: 401, body: { code: 'code_expired' } });
});

it('refuses a code after 10 minutes', async () => {
  const { address, code } = await createUserWithCode();
  server.clock.advanceSeconds(601);

  expect(await signIn(address, code)).toMatchObject({ status: 401, body: { code: 'code_expired' } });
});

it('answers a valid code for an unregistered address with account_not_found', async () => {
  const address = createEmailAddress();

  expect(await signIn(address, await requestCode(server, address))).toMatchObject({
    body: { code: 'account_not_found' },
  });
});
