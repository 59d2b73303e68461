import { createUser, requestCode, TEST_DEVICE, TEST_PASSWORD } from '@tern/dev/server/testing/fixtures';
import { sendRequest } from '@tern/dev/server/testing/sendRequest';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function resetPassword(address: string) {
  const body = { address, code: await requestCode(server, address), password: 'a new password', device: TEST_DEVICE };
  await sendRequest(server.url, 'POST /auth/password-reset', { body });
}

it.each([
  ['a new password', 200],
  [TEST_PASSWORD, 401],
])('answers the password %j with %i after a reset', async (password, expectedStatus) => {
  const { address } = await createUser(server);
  await resetPassword(address);

  const response = await sendRequest(server.url, 'POST /auth/sign-in/password', {
    body: { address, password, device: TEST_DEVICE },
  });

  expect(response.status).toBe(expectedStatus);
});

it('signs out the other devices', async () => {
  const user = await createUser(server);

  await resetPassword(user.address);

  expect(await user.sendRequest('GET /account')).toMatchObject({ status: 401 });
});
