import { screen, userEvent } from '@testing-library/react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderApp, renderSignedInApp } from '@/test/renderApp';

const CATEGORIES = [
  { id: 'family', name: 'Family' },
  { id: 'work', name: 'Work' },
];

async function renderContacts(contactFields = {}) {
  const phone = await createPhone();
  const { peer, router } = phone.server;
  router.get('/contacts', (_request, response) =>
    response.json([{ user: peer, nickname: null, categoryId: 'work', ...contactFields }]),
  );
  router.get('/categories', (_request, response) => response.json(CATEGORIES));
  await renderSignedInApp(phone);
  await userEvent.press(await screen.findByText('Contacts'));
  return phone;
}

it('remembers a collapsed section after a restart', async () => {
  const phone = await renderContacts();
  await userEvent.press(await screen.findByRole('button', { name: /^Work/, expanded: true }));

  await screen.unmountAsync();
  await renderApp(phone);
  await userEvent.press(await screen.findByText('Contacts'));

  expect(await screen.findByRole('button', { name: /^Work/ })).toBeCollapsed();
});

it('restores the order of the categories when a move is refused', async () => {
  const phone = await renderContacts();
  phone.server.router.put('/categories/order', (_request, response) =>
    response.status(503).json({ code: 'server_busy', message: 'The test refuses the request' }),
  );
  await userEvent.press(await screen.findByText('Manage categories'));

  await userEvent.press(await screen.findByText('1 contact'));
  await userEvent.press(await screen.findByText('Move up'));

  await screen.findByText('Tern is busy right now. Try again in a moment.');
  expect(screen.getAllByText(/^\d contacts?$/)[0]).toHaveTextContent('0 contacts');
});

it('takes the initials of an avatar from the nickname', async () => {
  await renderContacts({ nickname: 'Uncle Robert' });

  expect(await screen.findAllByText('UR', { includeHiddenElements: true })).not.toHaveLength(0);
});

it('keeps a typed category name after a tap outside its dialog', async () => {
  await renderContacts();
  await userEvent.press(await screen.findByText('Manage categories'));
  await userEvent.press(await screen.findByLabelText('New category'));
  await userEvent.paste(screen.getByLabelText('Category name'), 'Book club');

  await userEvent.press(screen.getByLabelText('Close'));

  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Book club');
});

it('asks before discarding an unsaved selection of category members', async () => {
  await renderContacts();
  await userEvent.press(await screen.findByText('Manage categories'));
  await userEvent.press(await screen.findByText('1 contact'));
  await userEvent.press(await screen.findByText('Choose contacts'));
  await userEvent.press(await screen.findByRole('checkbox'));

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
