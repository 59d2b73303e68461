import type { TestClient } from '@tern/dev/server/testing/TestClient';

import { selectConversation } from '@/stores/chatSelectors';

import { MESSAGE_SYNC_ACTIONS } from './messageSyncActions';
import { SETTINGS_SYNC_ACTIONS } from './settingsSyncActions';
import type { SimulatedDevice } from './SimulatedDevice';

export interface ActionContext {
  device: SimulatedDevice;
  /** Another client of the user who is signed in on `device`. */
  deviceUser: TestClient;
  conversationId: string;
  /** A member's client outside the simulated devices. */
  externalClient: TestClient;
  /** A random integer from which an action derives its parameters. */
  randomValue: number;
  sentMessageIds: string[];
}

export interface SyncAction {
  weight: number;
  runAction: (context: ActionContext) => unknown;
}

/** What can happen to a device in the convergence test. Actions do not wait for the network, so they overlap. */
export const SYNC_ACTIONS: Record<string, SyncAction> = {
  send: {
    weight: 8,
    runAction: async ({ device, conversationId, randomValue, sentMessageIds }) =>
      sentMessageIds.push(await device.sendText(conversationId, `Text ${randomValue}`)),
  },
  sendBurst: {
    weight: 2,
    // One burst in eight exceeds the 500 changes after which a catch-up replaces the cache.
    runAction: ({ externalClient, conversationId, randomValue }) =>
      externalClient.sendNumberedTexts(conversationId, randomValue % 8 || 510),
  },
  read: {
    weight: 4,
    runAction({ device, conversationId, randomValue }) {
      const lastSeq = selectConversation(device.getState(), conversationId)?.lastSeq ?? 0;
      device.session.readPositions.markRead(conversationId, lastSeq - (randomValue % 3));
    },
  },
  loadHistory: {
    weight: 1,
    runAction: ({ device: { session }, conversationId }) =>
      session.scope.runInBackground(session.sync.loadHistoryPage(conversationId)),
  },
  ...MESSAGE_SYNC_ACTIONS,
  ...SETTINGS_SYNC_ACTIONS,
  refreshList: { weight: 2, runAction: ({ device }) => device.session.listSync.refreshList() },
  releaseDelayedEvents: { weight: 3, runAction: ({ device }) => device.faults.releaseDelayedEvents() },
  goOffline: { weight: 1, runAction: ({ device }) => device.setOnline(false) },
  goOnline: { weight: 2, runAction: ({ device }) => device.setOnline(true) },
  passAckTimeout: { weight: 1, runAction: ({ device }) => device.adapters.advanceSeconds(15) },
  retry: { weight: 1, runAction: ({ device }) => device.session.outbox.retryFailedMessages() },
  restart: { weight: 2, runAction: ({ device }) => device.restartApp() },
  waitUntilIdle: { weight: 5, runAction: ({ device }) => device.session.scope.waitUntilIdle() },
};
