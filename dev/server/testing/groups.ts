import { randomUUID } from 'node:crypto';

import { formatMention, type Conversation, type MembershipMode, type Message, type NewGroup } from '@tern/protocol';

import type { TestServer } from '../startTestServer';
import { createUser, makeFriends } from './fixtures';
import type { TestClient } from './TestClient';

export interface GroupConversation {
  owner: TestClient;
  firstMember: TestClient;
  secondMember: TestClient;
  conversationId: string;
}

/** Returns the id of a new group. `members` must be friends of `owner`. */
export async function createGroup(
  owner: TestClient,
  members: Pick<TestClient, 'userId'>[],
  fields: Partial<NewGroup> = {},
): Promise<string> {
  const body = { conversationId: randomUUID(), userIds: members.map((member) => member.userId), ...fields };
  return (await owner.callRoute<Conversation>('POST /groups', body)).id;
}

export async function createFriend(server: TestServer, user: TestClient, displayName: string): Promise<TestClient> {
  const friend = await createUser(server, { displayName });
  await makeFriends(user, friend);
  return friend;
}

/** Creates "Hikers", owned by Alice, with her friends Bob and Carol. Its creation notice has seq 1. */
export async function createGroupConversation(server: TestServer): Promise<GroupConversation> {
  const owner = await createUser(server, { displayName: 'Alice' });
  const [firstMember, secondMember] = await Promise.all([
    createFriend(server, owner, 'Bob'),
    createFriend(server, owner, 'Carol'),
  ]);
  const conversationId = await createGroup(owner, [firstMember, secondMember], { name: 'Hikers' });
  return { owner, firstMember, secondMember, conversationId };
}

export function addGroupMembers(owner: TestClient, conversationId: string, members: TestClient[]): Promise<unknown> {
  return owner.callRoute(`POST /groups/${conversationId}/members`, { userIds: members.map(({ userId }) => userId) });
}

/** Sends "@Name are you coming?". */
export function sendMention(sender: TestClient, conversationId: string, user: TestClient): Promise<Message> {
  const mention = formatMention({ userId: user.userId, name: user.account.displayName });
  return sender.sendMessage(conversationId, { kind: 'richtext', body: `${mention} are you coming?` });
}

export function setMode(user: TestClient, conversationId: string, mode: MembershipMode): Promise<unknown> {
  return user.callRoute(`PATCH /conversations/${conversationId}/settings`, { mode });
}
