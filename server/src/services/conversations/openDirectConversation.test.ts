import { createDirectConversation, createUser, openDirectConversation } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('returns the same conversation to both friends', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  expect(await openDirectConversation(recipient, sender)).toBe(conversationId);
});

it('refuses users who are not friends', async () => {
  const [user, stranger] = await Promise.all([createUser(server), createUser(server)]);

  await expect(openDirectConversation(user, stranger)).rejects.toThrow('not_friends');
});

it('does not list the conversation before its first message', async () => {
  const { recipient } = await createDirectConversation(server);

  expect(await recipient.listConversations()).toEqual([]);
});
