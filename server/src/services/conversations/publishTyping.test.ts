import { createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

it('publishes the typing user to the other member', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await sender.sendEvent('conversation:typing', { conversationId });

  expect(await recipient.getEvents('conversation:typing')).toEqual([{ conversationId, userId: sender.userId }]);
});

it('ignores a non-member', async () => {
  const [{ recipient, conversationId }, stranger] = await Promise.all([
    createDirectConversation(server),
    createUser(server),
  ]);

  await stranger.sendEvent('conversation:typing', { conversationId });

  expect(await recipient.getEvents('conversation:typing')).toEqual([]);
});
