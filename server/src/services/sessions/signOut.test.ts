import { addDevice, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('closes the socket of the device', async () => {
  const user = await createUser(server);

  await user.callRoute('DELETE /session');

  await expect.poll(() => user.socket.connected).toBe(false);
});

it('refuses a new socket with the revoked token', async () => {
  const user = await createUser(server);
  user.socket.disconnect();

  await user.callRoute('DELETE /session');

  await expect(user.connectSocket()).rejects.toThrow('session_invalid');
});

it('leaves other devices signed in', async () => {
  const user = await createUser(server);
  const secondDevice = await addDevice(user);

  await user.callRoute('DELETE /session');

  expect(await secondDevice.sendRequest('GET /account')).toMatchObject({ status: 200 });
});
