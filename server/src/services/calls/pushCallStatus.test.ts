import { advanceCallClock, joinCall, startCall } from '@tern/dev/server/testing/calls';
import { addDevice, createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { recordPushes } from '@tern/dev/server/testing/pushes';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { getNotificationId } from '@tern/protocol';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function ringCallee(settings = { showsNotificationPreviews: true }) {
  const { sender, recipient: callee, conversationId } = await createDirectConversation(server);
  await callee.callRoute('PATCH /account', settings);
  const getPushes = await recordPushes(server, callee);
  const { id: callId } = await startCall(sender, conversationId, { media: 'video' });
  await server.context.backgroundTasks.waitUntilIdle();
  return { callee, callId, getPushes };
}

it('pushes a ringing call once', async () => {
  const { callId, getPushes } = await ringCallee();

  expect(await getPushes()).toMatchObject([
    { title: 'Alice', body: 'Incoming video call', target: { type: 'call', callId } },
  ]);
});

it('leaves out the caller’s name without previews', async () => {
  const { getPushes } = await ringCallee({ showsNotificationPreviews: false });

  expect(await getPushes()).toMatchObject([{ title: 'Tern' }]);
});

it('pushes a missed call', async () => {
  const { getPushes } = await ringCallee();

  await advanceCallClock(server, 45);

  expect((await getPushes()).at(-1)).toMatchObject({ body: 'Missed video call', isSilent: false });
});

it('silently replaces the ringing push when another device answers', async () => {
  const { callee, callId, getPushes } = await ringCallee();

  await joinCall(await addDevice(callee), callId);

  expect((await getPushes()).map(({ target, isSilent }) => [getNotificationId(target), isSilent])).toEqual([
    [`call:${callId}`, false],
    [`call:${callId}`, true],
  ]);
});

it('names the caller by the callee’s nickname for them', async () => {
  const { sender: caller, recipient: callee, conversationId } = await createDirectConversation(server);
  await callee.callRoute(`PATCH /contacts/${caller.userId}`, { nickname: 'Mum' });
  const getPushes = await recordPushes(server, callee);

  await startCall(caller, conversationId);

  expect(await getPushes()).toMatchObject([{ title: 'Mum' }]);
});
