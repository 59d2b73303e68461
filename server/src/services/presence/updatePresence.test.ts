import { addDevice, createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { devices } from '../../database/schema/accounts';

const server = await startSuiteServer();

it('publishes the presence to a friend', async () => {
  const { sender, recipient } = await createDirectConversation(server);

  await sender.sendEvent('presence:update', { isOnline: true });

  expect(await recipient.getEvents('presence:changed')).toMatchObject([{ userId: sender.userId, isOnline: true }]);
});

it('publishes nothing to a stranger', async () => {
  const [user, stranger] = await Promise.all([createUser(server), createUser(server)]);

  await user.sendEvent('presence:update', { isOnline: true });

  expect(await stranger.getEvents('presence:changed')).toEqual([]);
});

it('marks the user offline on a disconnect', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  await sender.sendEvent('presence:update', { isOnline: true });

  sender.socket.disconnect();

  await expect.poll(() => recipient.callRoute('GET /presence')).toMatchObject([{ isOnline: false }]);
});

it('keeps the user online while another device is', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  await (await addDevice(sender)).sendEvent('presence:update', { isOnline: true });
  await sender.sendEvent('presence:update', { isOnline: true });

  await sender.sendEvent('presence:update', { isOnline: false });

  expect(await recipient.callRoute('GET /presence')).toMatchObject([{ isOnline: true }]);
});

it('marks offline a device whose server process died', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  server.context.events.disconnectDevices([sender.grant.deviceId]);
  await server.context.database
    .update(devices)
    .set({ onlineSocketId: 'on-another-process' })
    .where(eq(devices.userId, sender.userId));
  server.clock.advanceSeconds(91);

  await server.runWorkers();

  expect(await recipient.callRoute('GET /presence')).toMatchObject([{ isOnline: false }]);
});

it('marks offline a device that reconnected in the background after its server process died', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  await server.context.database
    .update(devices)
    .set({ onlineSocketId: 'on-another-process' })
    .where(eq(devices.userId, sender.userId));
  server.clock.advanceSeconds(91);

  await server.runWorkers();

  expect(await recipient.callRoute('GET /presence')).toMatchObject([{ isOnline: false }]);
});

it('keeps a connected device online past the timeout', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  await sender.sendEvent('presence:update', { isOnline: true });
  server.clock.advanceSeconds(91);

  await server.runWorkers();

  expect(await recipient.callRoute('GET /presence')).toMatchObject([{ isOnline: true }]);
});
