import { createDirectConversation, type DirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { beforeEach, expect, it } from 'vitest';

import { saveDraft } from '@/services/chat/saveDraft';
import { selectBadgeCount, selectConversation, selectListedConversations } from '@/stores/chatSelectors';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

let chat: DirectConversation;
let conversationId: string;
let device: SimulatedDevice;

beforeEach(async () => {
  chat = await createDirectConversation(server);
  conversationId = chat.conversationId;
  await chat.sender.sendText(conversationId, 'Hello');
  device = await startDevice(chat.sender);
});

function getConversation() {
  return selectConversation(device.getState(), conversationId);
}

it('shows a setting before the server has answered', () => {
  const { conversationSettings, scope } = device.session;

  scope.runInBackground(conversationSettings.updateSettings(conversationId, { isPinned: true }));

  expect(getConversation()?.isPinned).toBe(true);
});

it('rolls a deletion back when its request fails', async () => {
  device.setOnline(false);

  const deletion = device.session.conversationSettings.clearHistory(conversationId, {
    throughSeq: 1,
    hidesConversation: true,
  });

  await expect(deletion).rejects.toThrow();
  expect(selectListedConversations(device.getState())).toMatchObject([{ lastMessage: { body: 'Hello' } }]);
});

it('ends at the last of several quick toggles', async () => {
  await Promise.all(
    [true, false, true, false, true].map((isPinned) =>
      device.session.conversationSettings.updateSettings(conversationId, { isPinned }),
    ),
  );

  expect(await chat.sender.getConversation(conversationId)).toMatchObject({ isPinned: true });
});

it('counts a chat that is marked unread in the badge', async () => {
  await device.session.conversationSettings.updateSettings(conversationId, { isMarkedUnread: true });

  expect(selectBadgeCount(device.getState())).toBe(1);
});

it.each([{ text: 'Unfinished' }, { replyToSeq: 1 }])('unlists a deleted chat that had the draft %j', async (draft) => {
  saveDraft(device.session, conversationId, draft);

  await device.session.conversationSettings.clearHistory(conversationId, { throughSeq: 1, hidesConversation: true });

  expect(selectListedConversations(device.getState())).toEqual([]);
});

it('deletes the unsent recording of a deleted chat', async () => {
  const { conversationSettings, voice } = device.session;
  await voice.startRecording(conversationId);
  device.adapters.advanceSeconds(2);
  await voice.saveRecording();

  await conversationSettings.clearHistory(conversationId, { throughSeq: 1, hidesConversation: true });

  expect(device.adapters.files.listNames()).toEqual([]);
});

it('lists a deleted chat again with its next message', async () => {
  await device.session.conversationSettings.clearHistory(conversationId, { throughSeq: 1, hidesConversation: true });

  await chat.recipient.sendText(conversationId, 'Still there?');

  await expect.poll(() => selectListedConversations(device.getState())).toMatchObject([{ unreadCount: 1 }]);
});
