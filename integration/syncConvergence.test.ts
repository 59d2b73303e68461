import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { loadChatStore } from '@/stores/chatStore';

import { FAULTS } from './support/EventFaults';
import { SimulatedDevice } from './support/SimulatedDevice';
import { SYNC_ACTIONS } from './support/syncActions';

const SEED = Number(process.env.SYNC_SEED ?? 20_270_108);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);

const server = await startSuiteServer();

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(SYNC_ACTIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  deviceIndex: fc.constantFrom(0, 1, 2),
  randomValue: fc.nat(1000),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
});

/** Ends the faults, retries what failed, and lets each device fetch the list as it does every few minutes. */
async function settleDevices(devices: SimulatedDevice[]) {
  for (const device of devices) {
    device.faults.schedule = [];
    device.setOnline(true);
    device.session.outbox.retryFailedMessages();
    await device.waitUntilSynced();
  }
  await server.context.backgroundTasks.waitUntilIdle();
  for (const device of devices) {
    device.session.listSync.refreshList();
    device.faults.releaseDelayedEvents();
    await device.waitUntilSynced();
  }
}

async function takeSnapshot(device: SimulatedDevice, conversationId: string) {
  const messages = await device.loadWholeHistory(conversationId);
  const states = [device.getState(), (await loadChatStore(device.session.database)).getState()];
  return {
    messages,
    states: states.map(({ syncedConversations, listEntries, pendingReadSeqs, outbox }) => ({
      syncedConversations,
      listEntries,
      pendingReadSeqs,
      outbox,
    })),
  };
}

it('leaves every device equal to a freshly signed-in one', { timeout: RUN_COUNT * 20_000 }, async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), async (steps) => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const users = [sender, sender, recipient];
    const devices = await Promise.all(users.map(SimulatedDevice.signIn));
    const sentMessageIds = [(await sender.sendText(conversationId, 'First')).id];

    try {
      for (const { action, deviceIndex, randomValue, faults } of steps) {
        const device = devices[deviceIndex];
        device.faults.schedule.push(...faults);
        await SYNC_ACTIONS[action].runAction({
          device,
          conversationId,
          externalClient: recipient,
          randomValue,
          sentMessageIds,
        });
      }
      await settleDevices(devices);

      for (const [index, user] of users.entries()) {
        const freshDevice = await SimulatedDevice.signIn(user);
        devices.push(freshDevice);
        const expectedSnapshot = await takeSnapshot(freshDevice, conversationId);

        expect(await takeSnapshot(devices[index], conversationId)).toEqual(expectedSnapshot);
        expect(expectedSnapshot.messages.map((message) => message.id)).toEqual(expect.arrayContaining(sentMessageIds));
      }
    } finally {
      await Promise.all(devices.map((device) => device.close()));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
