import { downloadAttachment, sendAttachment, uploadAttachment } from '@tern/dev/server/testing/attachments';
import { addGroupMembers, createFriend, createGroupConversation, sendMention } from '@tern/dev/server/testing/groups';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import type { HistoryPage, SearchPage } from '@tern/protocol';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

// Two secret messages are sent while each of the three outsiders is not a member.
const group = await createGroupConversation(server);
const { owner, firstMember: removedMember, secondMember: returningMember, conversationId } = group;
const newMember = await createFriend(server, owner, 'Dave');
const outsiders = await Promise.all(
  Object.entries({ removedMember, returningMember, newMember }).map(async ([description, user]) => ({
    description,
    user,
    getPushes: await recordPushes(server, user),
  })),
);

await owner.sendText(conversationId, 'Earlier plan');
await owner.callRoute(`DELETE /groups/${conversationId}/members/${removedMember.userId}`);
const summaryAtRemoval = await removedMember.getConversation(conversationId);
await returningMember.callRoute(`DELETE /groups/${conversationId}/membership`);

const secretText = await owner.sendText(conversationId, 'Secret plan');
const secretFile = await uploadAttachment(owner, { fileName: 'Secret plan.txt', content: Buffer.from('plan') });
await sendAttachment(owner, conversationId, secretFile);

await addGroupMembers(owner, conversationId, [returningMember, newMember]);
await owner.callRoute(`PUT /groups/${conversationId}/name`, { name: 'Climbers' });
await owner.sendMessage(conversationId, { kind: 'text', body: 'Later plan', details: { replyToSeq: secretText.seq } });
await sendMention(owner, conversationId, removedMember);

// Each of these publishes the secret text again.
await owner.sendText(conversationId, 'Secret plan', secretText.id);
await owner.callEvent('message:edit', { conversationId, seq: secretText.seq, body: 'Secret plan B' });
await owner.callEvent('message:react', { conversationId, seq: secretText.seq, emoji: '👍' });

/** Each outsider may see exactly one other plan, which proves that `value` is not simply empty. */
function listPlans(value: unknown) {
  return JSON.stringify(value).match(/\w+ plan/g);
}

describe.each(outsiders)('$description', ({ user, getPushes }) => {
  const expectedPlans = [user === removedMember ? 'Earlier plan' : 'Later plan'];
  const messagesRoute = `GET /conversations/${conversationId}/messages`;

  it('gets no secret in a live event', async () => {
    expect(listPlans(await user.getEvents('messages:changed'))).not.toContain('Secret plan');
  });

  it('gets no secret in a push', async () => {
    expect(JSON.stringify(await getPushes())).not.toContain('Secret');
  });

  it('gets only its own history on a new device', async () => {
    expect(listPlans((await user.catchUp(conversationId)).messages)).toEqual(expectedPlans);
  });

  it('gets only its own history in a catch-up from version 0', async () => {
    const { historyVersion } = await user.getConversation(conversationId);

    const { messages } = await user.catchUp(conversationId, { changeVersion: 0, historyVersion });

    expect(listPlans(messages)).toEqual(expectedPlans);
  });

  it.each(['beforeSeq=1000', 'afterSeq=0'])('gets only its own history in the page %s', async (query) => {
    expect(listPlans(await user.callRoute(`${messagesRoute}?${query}`))).toEqual(expectedPlans);
  });

  it('finds only its own history in a search', async () => {
    const { hits } = await user.callRoute<SearchPage>('POST /search', { query: 'plan' });

    expect(listPlans(hits)).toEqual(expectedPlans);
  });

  it('cannot load the secret as a quoted message', async () => {
    expect(await user.callRoute(`${messagesRoute}/${secretText.seq}`)).toBeNull();
  });

  it('cannot translate the secret', async () => {
    const response = await user.sendRequest('POST /translate', { messageId: secretText.id, target: 'es' });

    expect(response.body).toMatchObject({ code: 'not_found' });
  });

  it('cannot list the secret file', async () => {
    const page = await user.callRoute<HistoryPage>(`GET /conversations/${conversationId}/media?type=files`);

    expect(page.messages).toEqual([]);
  });

  it('cannot download the secret file', async () => {
    expect((await downloadAttachment(user, secretFile.id)).status).toBe(404);
  });
});

it('shows a removed member no later activity in the summary', async () => {
  expect(await removedMember.getConversation(conversationId)).toEqual(summaryAtRemoval);
});

it('shows a removed member no member list', async () => {
  expect(await removedMember.callRoute(`GET /groups/${conversationId}/members`)).toEqual([]);
});

it('sends a removed member no typing event', async () => {
  await owner.callEvent('conversation:typing', { conversationId });

  expect(await removedMember.getEvents('conversation:typing')).toEqual([]);
});

it('rejects a message from a removed member', async () => {
  await expect(removedMember.sendText(conversationId, 'Hello?')).rejects.toThrow('conversation_read_only');
});

it('delivers nothing after the removal notice while other members keep sending', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  let isRemoved = false;
  async function sendUntilRemoved() {
    while (!isRemoved) {
      await secondMember.sendNumberedTexts(conversationId, 5);
    }
  }

  const senders = [sendUntilRemoved(), sendUntilRemoved()];
  await owner.callRoute(`DELETE /groups/${conversationId}/members/${firstMember.userId}`);
  isRemoved = true;
  await Promise.all(senders);

  const receivedSeqs = (await firstMember.getEvents('messages:changed')).flat().map(({ seq }) => seq);
  const { lastMessage } = await firstMember.getConversation(conversationId);
  expect(lastMessage).toMatchObject({ seq: Math.max(...receivedSeqs), details: { notice: { type: 'removed' } } });
});

it('gives an ex-member the later recall of a message in their history', async () => {
  const { owner, firstMember, conversationId } = await createGroupConversation(server);
  const { seq } = await owner.sendText(conversationId, 'Wrong chat');
  await firstMember.callRoute(`DELETE /groups/${conversationId}/membership`);
  const { changeVersion, historyVersion } = await firstMember.getConversation(conversationId);

  await owner.callEvent('message:recall', { conversationId, seq });

  expect(await firstMember.catchUp(conversationId, { changeVersion, historyVersion })).toMatchObject({
    conversation: { changeVersion: changeVersion + 1 },
    messages: [{ seq, recalledAt: expect.any(Number) }],
  });
});
