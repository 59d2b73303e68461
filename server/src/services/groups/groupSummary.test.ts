import { openDirectConversation } from '@tern/dev/server/testing/fixtures';
import { createGroup, createGroupConversation, sendMention } from '@tern/dev/server/testing/groups';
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

it('routes only the groups among many conversations to the assistant', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  const conversationIds = [
    conversationId,
    await createGroup(owner, [firstMember, secondMember]),
    await openDirectConversation(owner, firstMember),
  ];

  await owner.callRoute('POST /group-assistant/groups', { conversationIds });

  const conversations = await Promise.all(conversationIds.map((id) => owner.getConversation(id)));
  expect(conversations.map(({ mode }) => mode)).toEqual(['assistant', 'assistant', 'notify']);
});

it('keeps the mode of other members when one routes the group', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);

  await owner.callRoute('POST /group-assistant/groups', { conversationIds: [conversationId] });

  expect((await firstMember.getConversation(conversationId)).mode).toBe('notify');
});
