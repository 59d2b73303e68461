import { createEmailAddress, createUser, TEST_DEVICE, TEST_PASSWORD } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

function signIn(address: string, password: string) {
  return sendRequest(server.url, 'POST /auth/sign-in/password', { body: { address, password, device: TEST_DEVICE } });
}

it('signs in with a formatted phone number', async () => {
  const { userId } = await createUser(server, { address: '+442079460123' });

  expect(await signIn('+44 (0)20 7946 0123', TEST_PASSWORD)).toMatchObject({ body: { account: { id: userId } } });
});

it('accepts a password whose accents are composed differently', async () => {
  const { address } = await createUser(server, { password: 'contraseña' });

  expect(await signIn(address, 'contrasen\u0303a')).toMatchObject({ status: 200 });
});

it('answers a wrong password with 401', async () => {
  const { address } = await createUser(server);

  expect(await signIn(address, 'wrong password')).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
});

it('answers an unknown address like a wrong password', async () => {
  const { address } = await createUser(server);

  expect(await signIn(createEmailAddress(), 'wrong password')).toEqual(await signIn(address, 'wrong password'));
});
