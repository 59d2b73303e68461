import { createGroupConversation, sendMention } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function getMentionSeqs(user: TestClient, conversationId: string) {
  return (await user.getConversation(conversationId)).group?.unreadMentionSeqs;
}

it('lists the unread mentions of the viewer only', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  for (const member of [firstMember, firstMember, secondMember, firstMember]) {
    await sendMention(owner, conversationId, member);
  }

  await firstMember.callEvent('conversation:read', { conversationId, seq: 2 });

  expect(await getMentionSeqs(firstMember, conversationId)).toEqual([3, 5]);
});

it('drops a recalled mention', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  const { seq } = await sendMention(owner, conversationId, firstMember);

  await owner.callEvent('message:recall', { conversationId, seq });

  expect(await getMentionSeqs(firstMember, conversationId)).toEqual([]);
});

it('ignores a mention by a blocked member', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  await firstMember.callRoute(`PUT /blocks/${owner.userId}`);

  await sendMention(owner, conversationId, firstMember);

  expect(await getMentionSeqs(firstMember, conversationId)).toEqual([]);
});
