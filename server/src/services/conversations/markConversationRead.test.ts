import { addDevice, createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { addGroupMembers, createFriend, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer({ environment: { RATE_LIMITS: 'readEvents=2/60' } });

async function createUnreadConversation() {
  const chat = await createDirectConversation(server);
  await chat.sender.sendNumberedTexts(chat.conversationId, 3);
  return chat;
}

it.each([
  { seqs: [2], expected: { lastReadSeq: 2, unreadCount: 1 } },
  { seqs: [2, 1], expected: { lastReadSeq: 2, unreadCount: 1 } },
  { seqs: [99], expected: { lastReadSeq: 3, unreadCount: 0 } },
])('reaches $expected after reading $seqs', async ({ seqs, expected }) => {
  const { recipient, conversationId } = await createUnreadConversation();

  for (const seq of seqs) {
    await recipient.sendEvent('conversation:read', { conversationId, seq });
  }

  expect(await recipient.getConversation(conversationId)).toMatchObject(expected);
});

it('advances the read position on a send', async () => {
  const { recipient, conversationId } = await createUnreadConversation();

  await recipient.sendText(conversationId, 'reply');

  expect(await recipient.getConversation(conversationId)).toMatchObject({ lastReadSeq: 4, unreadCount: 0 });
});

it('publishes the read position to the sender', async () => {
  const { sender, recipient, conversationId } = await createUnreadConversation();

  await recipient.sendEvent('conversation:read', { conversationId, seq: 2 });

  expect(await sender.getEvents('conversation:peer-read')).toEqual([{ conversationId, seq: 2 }]);
});

it('notifies the other devices of the reader', async () => {
  const { recipient, conversationId } = await createUnreadConversation();
  const secondDevice = await addDevice(recipient);

  await recipient.sendEvent('conversation:read', { conversationId, seq: 2 });

  expect(await secondDevice.getEvents('conversation:changed')).toEqual([{ conversationId }]);
});

it('does not count a new member as a reader of earlier messages', async () => {
  const { owner, conversationId } = await createGroupConversation(server);
  await owner.sendText(conversationId, 'Anyone there?');

  await addGroupMembers(owner, conversationId, [await createFriend(server, owner, 'Dave')]);

  expect(await owner.getConversation(conversationId)).toMatchObject({ peerReadSeq: 0 });
});

it('refuses a read event over the rate limit', async () => {
  const { recipient, conversationId } = await createUnreadConversation();
  await Promise.all([1, 2].map((seq) => recipient.callEvent('conversation:read', { conversationId, seq })));

  await expect(recipient.callEvent('conversation:read', { conversationId, seq: 3 })).rejects.toThrow('rate_limited');
});
