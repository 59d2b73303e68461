import { randomUUID } from 'node:crypto';

import { addDevice, createDirectConversation, createUser } from '@tern/dev/server/testing/fixtures';
import { createGroup, createGroupConversation, sendMention, setMode } from '@tern/dev/server/testing/groups';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { describe, expect, it } from 'vitest';

const server = await startSuiteServer();

describe('in a direct conversation', () => {
  async function createChat() {
    const chat = await createDirectConversation(server);
    return { ...chat, getPushes: await recordPushes(server, chat.recipient) };
  }

  it('pushes the text as typed under the sender’s name', async () => {
    const { sender, conversationId, getPushes } = await createChat();
    const body = '<b>{{name}}</b> $t(photo) & more';

    await sender.sendText(conversationId, body);

    expect(await getPushes()).toMatchObject([
      { title: 'Alice', body, isSilent: false, target: { type: 'message', conversationId, seq: 1 } },
    ]);
  });

  it('pushes nothing to the sender', async () => {
    const { recipient, conversationId, getPushes } = await createChat();

    await recipient.sendText(conversationId, 'Hello');

    expect(await getPushes()).toEqual([]);
  });

  it('pushes once for a send that is retried twice', async () => {
    const { sender, conversationId, getPushes } = await createChat();
    const { id } = await sender.sendText(conversationId, 'Hello');
    await getPushes();

    await sender.sendText(conversationId, 'Hello', id);
    await sender.sendText(conversationId, 'Hello', id);

    expect(await getPushes()).toHaveLength(1);
  });

  it.each([
    [{ showsNotifications: false }, []],
    [{ showsNotificationPreviews: false }, [{ title: 'Tern', body: 'New message' }]],
    [{ playsNotificationSound: false }, [{ isSilent: true }]],
  ])('follows the setting %j', async (settings, expectedPushes) => {
    const { sender, recipient, conversationId, getPushes } = await createChat();
    await recipient.callRoute('PATCH /account', settings);

    await sender.sendText(conversationId, 'Hello');

    expect(await getPushes()).toMatchObject(expectedPushes);
  });

  it('silently replaces the push of a recalled message', async () => {
    const { sender, conversationId, getPushes } = await createChat();
    const { seq } = await sender.sendText(conversationId, 'Secret');
    const [{ target }] = await getPushes();

    await sender.callEvent('message:recall', { conversationId, seq });

    expect((await getPushes())[1]).toMatchObject({ target, body: 'Message recalled', isSilent: true });
  });

  it('pushes no recall for a message that was read', async () => {
    const { sender, recipient, conversationId, getPushes } = await createChat();
    const { seq } = await sender.sendText(conversationId, 'Secret');
    await getPushes();
    await recipient.callEvent('conversation:read', { conversationId, seq });

    await sender.callEvent('message:recall', { conversationId, seq });

    expect(await getPushes()).toHaveLength(1);
  });

  it('pushes nothing to a device that has signed out', async () => {
    const { sender, recipient, conversationId, getPushes } = await createChat();
    await recipient.callRoute('DELETE /session');

    await sender.sendText(conversationId, 'Hello');

    expect(await getPushes()).toEqual([]);
  });

  it('pushes nothing to a token that another account has registered since', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const token = randomUUID();
    await recordPushes(server, recipient, { token });
    const getPushes = await recordPushes(server, await createUser(server), { token });

    await sender.sendText(conversationId, 'Hello');

    expect(await getPushes()).toEqual([]);
  });
});

describe('in a group', () => {
  it.each([
    ['notify', ['Alice: Hello', 'Alice: @Bob are you coming?']],
    ['assistant', ['Alice: @Bob are you coming?']],
    ['mute', []],
  ] as const)('pushes in mode %s: %j', async (mode, expectedBodies) => {
    const { owner, firstMember, conversationId } = await createGroupConversation(server);
    const getPushes = await recordPushes(server, firstMember);
    await setMode(firstMember, conversationId, mode);

    await owner.sendText(conversationId, 'Hello');
    await sendMention(owner, conversationId, firstMember);

    expect(await getPushes()).toMatchObject(expectedBodies.map((body) => ({ title: 'Hikers', body })));
  });

  it('pushes an invitation', async () => {
    const { owner, firstMember, secondMember } = await createGroupConversation(server);
    const getPushes = await recordPushes(server, firstMember);

    await createGroup(owner, [firstMember, secondMember]);

    expect(await getPushes()).toMatchObject([{ title: 'Group chat', body: 'Alice added you to the group' }]);
  });

  it('leaves muted groups out of the iOS badge', async () => {
    const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
    await firstMember.callEvent('conversation:read', { conversationId, seq: 1 });
    await setMode(firstMember, await createGroup(owner, [firstMember, secondMember]), 'mute');
    const getPushes = await recordPushes(server, await addDevice(firstMember, { name: 'iPhone', platform: 'ios' }));

    await owner.sendText(conversationId, 'Hello');

    expect(await getPushes()).toMatchObject([{ badgeCount: 1 }]);
  });
});

it('uses a nickname only for the member who gave it', async () => {
  const { owner, firstMember, secondMember, conversationId } = await createGroupConversation(server);
  await firstMember.callRoute(`PATCH /contacts/${owner.userId}`, { nickname: 'Mum' });
  const getFirstPushes = await recordPushes(server, firstMember);
  const getSecondPushes = await recordPushes(server, secondMember);

  await owner.sendText(conversationId, 'Hello');

  expect((await getFirstPushes()).at(-1)).toMatchObject({ body: 'Mum: Hello' });
  expect((await getSecondPushes()).at(-1)).toMatchObject({ body: 'Alice: Hello' });
});
