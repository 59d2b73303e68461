import { screen, userEvent } from '@testing-library/react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

it('asks before discarding a typed group name', async () => {
  const phone = await createPhone();
  const { peer, router } = phone.server;
  router.get('/contacts', (_request, response) => response.json([{ user: peer, nickname: null, categoryId: null }]));
  await renderSignedInApp(phone);
  await userEvent.press(await screen.findByLabelText('New'));
  await userEvent.press(await screen.findByText('New group'));
  await userEvent.paste(await screen.findByLabelText(/^Group name/), 'Book club');

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
