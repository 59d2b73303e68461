import { formatMention } from '@tern/protocol';
import { expect } from 'vitest';

import type { SyncAction } from './syncActions';

/** Further actions for a group, whose owner is `externalClient`. */
export const GROUP_SYNC_ACTIONS: Record<string, SyncAction> = {
  leave: {
    weight: 2,
    async runAction({ deviceUser, conversationId }) {
      const { status } = await deviceUser.sendRequest(`DELETE /groups/${conversationId}/membership`);
      // The user may have left already.
      expect(status).toBeOneOf([204, 403]);
    },
  },
  remove: {
    weight: 1,
    async runAction({ deviceUser: { userId }, externalClient, conversationId }) {
      const { status } = await externalClient.sendRequest(`DELETE /groups/${conversationId}/members/${userId}`);
      expect(status).toBeOneOf([204, 404]);
    },
  },
  join: {
    weight: 7,
    runAction: ({ deviceUser: { userId }, externalClient, conversationId }) =>
      externalClient.callRoute(`POST /groups/${conversationId}/members`, { userIds: [userId] }),
  },
  rename: {
    weight: 1,
    runAction: ({ externalClient, conversationId, randomValue }) =>
      externalClient.callRoute(`PUT /groups/${conversationId}/name`, { name: `Group ${randomValue}` }),
  },
  mention: {
    weight: 2,
    runAction: ({ deviceUser: { userId }, externalClient, conversationId }) =>
      externalClient.sendMessage(conversationId, { kind: 'richtext', body: formatMention({ userId, name: 'Member' }) }),
  },
};
