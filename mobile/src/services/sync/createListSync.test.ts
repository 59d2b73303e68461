import { selectListedConversations } from '@/stores/chatSelectors';
import { createPhone, getSession, waitUntilSynced } from '@/test/phoneFixture';

it('keeps the identity of a chat row when a catch-up only confirms its list entry', async () => {
  const phone = await createPhone();
  phone.server.storeMessage();
  const catchUpRequest = new Promise<() => void>((resolve) => {
    phone.server.router.post('/conversations/:id/catch-up', (_request, _response, next) => resolve(next));
  });
  await phone.sessionManager.startSession(phone.server.grant);
  const answerCatchUp = await catchUpRequest;
  const { chatStore } = getSession(phone);
  const [listEntry] = selectListedConversations(chatStore.getState());

  answerCatchUp();
  await waitUntilSynced(phone);

  expect(chatStore.getState().syncedConversations[phone.server.conversation.id]?.conversation).toBe(listEntry);
});
