import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { difference, memoize } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { loadChatStore } from '@/stores/chatStore';

import { FAULTS } from './support/EventFaults';
import { GROUP_SYNC_ACTIONS } from './support/groupSyncActions';
import { SimulatedDevice } from './support/SimulatedDevice';
import { SYNC_ACTIONS, type SyncAction } from './support/syncActions';

const SEED = Number(process.env.SYNC_SEED ?? 20_270_108);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 4);
const TEST_OPTIONS = { timeout: RUN_COUNT * 20_000 };

const server = await startSuiteServer();

/** `users` are those of the three devices. `externalClient` is a member throughout. */
const SCENARIOS = [
  {
    type: 'direct',
    actions: SYNC_ACTIONS,
    createConversation: async () => {
      const { sender, recipient, conversationId } = await createDirectConversation(server);
      return { users: [sender, sender, recipient], externalClient: recipient, conversationId };
    },
  },
  {
    type: 'group',
    actions: { ...SYNC_ACTIONS, ...GROUP_SYNC_ACTIONS },
    createConversation: async () => {
      const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
      return { users: [firstMember, firstMember, secondMember], externalClient: owner, conversationId };
    },
  },
];

function createStepsArbitrary(actions: Record<string, SyncAction>) {
  const stepArbitrary = fc.record({
    action: fc.oneof(
      ...Object.entries(actions).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
    ),
    deviceIndex: fc.constantFrom(0, 1, 2),
    randomValue: fc.nat(1000),
    faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
  });
  return fc.array(stepArbitrary, { minLength: 30, maxLength: 60 });
}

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

/** An ex-member's messages stay failed. Returns the ids of those that it cancelled. */
async function cancelRefusedMessages(device: SimulatedDevice, conversationId: string) {
  const { outbox, syncedConversations } = device.getState();
  const isMember = syncedConversations[conversationId].conversation.canSend;
  const messageIds = isMember ? [] : outbox.map((entry) => entry.message.id);
  await Promise.all(messageIds.map((messageId) => device.session.outbox.cancelMessage(messageId)));
  return messageIds;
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

async function takeNewDeviceSnapshot(user: TestClient, conversationId: string) {
  const device = await SimulatedDevice.signIn(user);
  return takeSnapshot(device, conversationId).finally(() => device.close());
}

it.for(SCENARIOS)('converges to a new device’s state: $type', TEST_OPTIONS, async ({ actions, createConversation }) => {
  const property = fc.asyncProperty(createStepsArbitrary(actions), async (steps) => {
    const { users, externalClient, conversationId } = await createConversation();
    const devices = await Promise.all(users.map(SimulatedDevice.signIn));
    const sentMessageIds = [(await users[0].sendText(conversationId, 'First')).id];

    try {
      for (const { action, deviceIndex, randomValue, faults } of steps) {
        const device = devices[deviceIndex];
        device.faults.schedule.push(...faults);
        await actions[action].runAction({
          device,
          conversationId,
          deviceUser: users[deviceIndex],
          externalClient,
          randomValue,
          sentMessageIds,
        });
      }
      await settleDevices(devices);
      const refusedIds = await Promise.all(devices.map((device) => cancelRefusedMessages(device, conversationId)));

      const getExpectedSnapshot = memoize((user: TestClient) => takeNewDeviceSnapshot(user, conversationId));
      for (const [index, user] of users.entries()) {
        const expectedSnapshot = await getExpectedSnapshot(user);

        expect(await takeSnapshot(devices[index], conversationId)).toEqual(expectedSnapshot);
      }
      const storedIds = (await getExpectedSnapshot(externalClient)).messages.map((message) => message.id);
      expect(difference(sentMessageIds, [...storedIds, ...refusedIds.flat()])).toEqual([]);
    } finally {
      await Promise.all(devices.map((device) => device.close()));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
