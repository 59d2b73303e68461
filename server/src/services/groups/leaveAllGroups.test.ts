import { createGroup, createGroupConversation } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { Conversation } from '@tern/protocol';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { leaveAllGroups, MAX_GROUPS_PER_TRANSACTION } from './leaveAllGroups';

const server = await startSuiteServer();

it('leaves more groups than one transaction takes', async () => {
  const { owner, firstMember, secondMember } = await createGroupConversation(server);
  for (const index of range(MAX_GROUPS_PER_TRANSACTION)) {
    await createGroup(owner, [firstMember, secondMember], { name: `Group ${index}` });
  }

  await leaveAllGroups(server.context, owner.userId);

  const statuses = (await owner.listConversations()).flatMap(({ group }) => group?.status ?? []);
  expect(statuses).toEqual(Array(MAX_GROUPS_PER_TRANSACTION + 1).fill('left'));
});

it('inserts one notice for two concurrent calls', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);

  await Promise.all(range(2).map(() => leaveAllGroups(server.context, firstMember.userId)));

  expect(await owner.catchUp(conversationId)).toMatchObject({
    messages: [{ details: { notice: { type: 'created' } } }, { details: { notice: { type: 'left' } } }],
  });
});

describe('for the owner of two groups with different members', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  const otherConversationId = await createGroup(owner, [firstMember, secondMember], { name: 'Climbers' });
  await firstMember.callRoute(`DELETE /groups/${otherConversationId}/membership`);
  await leaveAllGroups(server.context, owner.userId);

  function getConversations(user: TestClient): Promise<Conversation[]> {
    return Promise.all([user.getConversation(conversationId), user.getConversation(otherConversationId)]);
  }

  it('gives each group to its own longest-standing member', async () => {
    const conversations = await getConversations(secondMember);

    expect(conversations.map(({ group }) => group?.ownerId)).toEqual([firstMember.userId, secondMember.userId]);
  });

  it('counts the remaining members of each group', async () => {
    const conversations = await getConversations(secondMember);

    expect(conversations.map(({ group }) => group?.memberCount)).toEqual([2, 1]);
  });

  it('ends each history with its own notice', async () => {
    expect(await getConversations(owner)).toMatchObject([
      { lastSeq: 3, lastMessage: { details: { notice: { type: 'left' } } } },
      { lastSeq: 4, lastMessage: { details: { notice: { type: 'left' } } } },
    ]);
  });

  it('keeps a snapshot of each group', async () => {
    const conversations = await getConversations(owner);

    expect(conversations.map(({ group }) => group?.name)).toEqual(['Hikers', 'Climbers']);
  });
});
