import { range } from 'es-toolkit';

import { createPhone, signIn } from '@/test/phoneFixture';

async function openLongConversation() {
  const phone = await createPhone();
  range(260).forEach(() => phone.server.storeMessage({ senderId: phone.server.grant.account.id }));
  const session = await signIn(phone);
  const { id } = phone.server.conversation;
  const closeTimeline = session.timelines.openTimeline(id);
  await session.scope.waitUntilIdle();
  return { phone, session, id, closeTimeline, getTimeline: () => session.chatStore.getState().timelines[id] };
}

it.each([
  { pageCount: 0, messageCount: 200, hasOlderMessages: true },
  { pageCount: 1, messageCount: 250, hasOlderMessages: true },
  { pageCount: 2, messageCount: 260, hasOlderMessages: false },
])(
  'holds $messageCount messages after $pageCount older pages',
  async ({ pageCount, messageCount, hasOlderMessages }) => {
    const { phone, session, id, getTimeline } = await openLongConversation();

    for (let index = 0; index < pageCount; index += 1) {
      await session.timelines.loadOlderMessages(id);
    }

    expect(getTimeline()).toEqual({ messages: phone.server.messages.slice(-messageCount), hasOlderMessages });
  },
);

it('pages through cached history offline', async () => {
  const { phone, session, id, closeTimeline, getTimeline } = await openLongConversation();
  await session.timelines.loadOlderMessages(id);
  closeTimeline();
  phone.setOnline(false);
  session.timelines.openTimeline(id);
  await session.scope.waitUntilIdle();

  await session.timelines.loadOlderMessages(id);

  expect(getTimeline()?.messages).toHaveLength(250);
});
