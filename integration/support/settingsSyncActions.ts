import { pull } from 'es-toolkit';

import { selectOutboxEntries } from '@/stores/chatSelectors';

import type { ActionContext } from './syncActions';

const SETTING_NAMES = ['isPinned', 'isMarkedUnread', 'autoTranslates'];

function changeSettings({ device: { session }, conversationId, randomValue }: ActionContext) {
  session.scope.runInBackground(
    session.conversationSettings.updateSettings(conversationId, {
      [SETTING_NAMES[randomValue % SETTING_NAMES.length]]: randomValue % 2 === 0,
      mode: randomValue % 5 === 0 ? 'mute' : 'notify',
    }),
  );
}

async function clearHistory({ device, conversationId, randomValue, sentMessageIds }: ActionContext) {
  // Only a device that has the whole history knows which messages the test may no longer expect.
  const hasWholeHistory = () => device.getState().syncedConversations[conversationId]?.oldestLoadedSeq === 0;
  const clearedMessages = hasWholeHistory() ? await device.getCachedMessages(conversationId) : [];
  const throughSeq = clearedMessages.at(-1)?.seq;
  if (throughSeq === undefined || !hasWholeHistory()) {
    return;
  }

  const unsentMessages = selectOutboxEntries(device.getState(), conversationId).map((entry) => entry.message);
  pull(
    sentMessageIds,
    [...clearedMessages, ...unsentMessages].map((message) => message.id),
  );
  const request = { throughSeq, hidesConversation: randomValue % 2 === 0 };
  device.session.scope.runInBackground(device.session.conversationSettings.clearHistory(conversationId, request));
}

export const SETTINGS_SYNC_ACTIONS = {
  changeSettings: { weight: 2, runAction: changeSettings },
  clearHistory: { weight: 1, runAction: clearHistory },
};
