import { screen, userEvent } from '@testing-library/react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

it('asks before discarding a selection of new members', async () => {
  const phone = await createPhone();
  const { conversation, grant, peer, router } = phone.server;
  conversation.type = 'group';
  conversation.peer = null;
  conversation.group = {
    name: 'Book club',
    status: 'active',
    ownerId: grant.account.id,
    memberCount: 1,
    previewMembers: [grant.account],
    unreadMentionSeqs: [],
  };
  router.get('/groups/:id/members', (_request, response) => response.json([grant.account]));
  router.get('/contacts', (_request, response) => response.json([{ user: peer, nickname: null, categoryId: null }]));
  await renderSignedInApp(phone);
  await userEvent.press(await screen.findByText('Book club'));
  await userEvent.press(await screen.findByLabelText('Group info'));
  await userEvent.press(await screen.findByText('Add members'));
  await userEvent.press(await screen.findByRole('checkbox'));

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
