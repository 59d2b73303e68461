import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { HistoryPage } from '@tern/protocol';
import { expect, it } from 'vitest';

const server = await startSuiteServer();
const { sender, recipient, conversationId } = await createDirectConversation(server);
const messages = await sender.sendNumberedTexts(conversationId, 510);

it('returns only the changes to a device that is at most 500 behind', async () => {
  const response = await recipient.catchUp(conversationId, { changeVersion: 10, historyVersion: 0 });

  expect(response).toMatchObject({ type: 'changes', messages: messages.slice(10) });
});

it.each([
  ['is new', null],
  ['is over 500 changes behind', { changeVersion: 9, historyVersion: 0 }],
  ['has another historyVersion', { changeVersion: 510, historyVersion: 1 }],
  ['is ahead of the server', { changeVersion: 511, historyVersion: 0 }],
])('returns the latest 200 messages to a device that %s', async (_description, versions) => {
  const response = await recipient.catchUp(conversationId, versions);

  expect(response).toMatchObject({ type: 'reset', messages: messages.slice(-200), hasOlderMessages: true });
});

it('returns the same conversation as the list', async () => {
  expect(await recipient.listConversations()).toEqual([await recipient.getConversation(conversationId)]);
});

it.each([
  { beforeSeq: 311, firstIndex: 260, hasOlderMessages: true },
  { beforeSeq: 51, firstIndex: 0, hasOlderMessages: false },
])('pages the 50 messages before seq $beforeSeq', async ({ beforeSeq, firstIndex, hasOlderMessages }) => {
  const page = await recipient.callRoute<HistoryPage>(
    `GET /conversations/${conversationId}/messages?beforeSeq=${beforeSeq}`,
  );

  expect(page).toEqual({ messages: messages.slice(firstIndex, firstIndex + 50), hasOlderMessages });
});

it.each([
  ['POST', 'catch-up', { versions: null }],
  ['GET', 'messages?beforeSeq=5', undefined],
])('answers %s %s from a non-member with 404', async (method, path, body) => {
  const stranger = await createUser(server);

  expect(await stranger.sendRequest(`${method} /conversations/${conversationId}/${path}`, body)).toMatchObject({
    status: 404,
  });
});

it('pages the 50 messages after a seq', async () => {
  const page = await recipient.callRoute<HistoryPage>(`GET /conversations/${conversationId}/messages?afterSeq=100`);

  expect(page.messages).toEqual(messages.slice(100, 150));
});
