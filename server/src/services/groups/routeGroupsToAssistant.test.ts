import { openDirectConversation } from '@tern/dev/server/testing/fixtures';
import { createGroup, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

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
