import { createDevicePair, listDevices } from '@tern/dev/server/testing/devices';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('lists the device of the caller first', async () => {
  const { tablet } = await createDevicePair(server);

  expect(await listDevices(tablet)).toMatchObject([
    { name: 'iPad Air', platform: 'ios', isTablet: true },
    { name: 'Pixel 9', platform: 'android', isTablet: false },
  ]);
});

it('lists a device in the foreground as online', async () => {
  const { phone, tablet } = await createDevicePair(server);

  await tablet.callEvent('presence:update', { isOnline: true });

  expect(await listDevices(phone)).toMatchObject([{ isOnline: false }, { isOnline: true }]);
});

it('notifies the other devices when one comes online', async () => {
  const { phone, tablet } = await createDevicePair(server);

  await tablet.callEvent('presence:update', { isOnline: true });

  expect(await phone.getEvents('devices:changed')).toHaveLength(1);
});

it('stores a normalised device name', async () => {
  const { phone, tablet } = await createDevicePair(server);

  await phone.callRoute(`PATCH /devices/${tablet.grant.deviceId}`, { name: '  Kitchen\u202E  平板 ' });

  expect((await listDevices(tablet))[0]?.name).toBe('Kitchen 平板');
});

it('closes the socket of a remotely signed-out device', async () => {
  const { phone, tablet } = await createDevicePair(server);

  await phone.callRoute(`DELETE /devices/${tablet.grant.deviceId}`);

  await expect.poll(() => tablet.socket.connected).toBe(false);
});

it('refuses the next connection of a device that was signed out while offline', async () => {
  const { phone, tablet } = await createDevicePair(server);
  tablet.socket.disconnect();

  await phone.callRoute(`DELETE /devices/${tablet.grant.deviceId}`);

  await expect(tablet.connectSocket()).rejects.toThrow('session_invalid');
});

it('omits a signed-out device from the list', async () => {
  const { phone, tablet } = await createDevicePair(server);

  await tablet.callRoute('DELETE /session');

  expect(await listDevices(phone)).toMatchObject([{ id: phone.grant.deviceId }]);
});

it.each(['PATCH', 'DELETE'])('refuses %s on the device of another account', async (method) => {
  const [owner, stranger] = await Promise.all([createUser(server), createUser(server)]);

  const response = await stranger.sendRequest(`${method} /devices/${owner.grant.deviceId}`, { name: 'Mine' });

  expect(response).toMatchObject({ status: 404, body: { code: 'device_not_found' } });
});
