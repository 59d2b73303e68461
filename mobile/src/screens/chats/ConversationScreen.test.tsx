import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createPhone, type Phone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  await renderSignedInApp(phone);
  fireEvent.press(await screen.findByText('Bob'));
  await screen.findByText('No messages yet');
});

it('sends the typed text', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), ' hello ');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(phone.server.messages).toMatchObject([{ body: 'hello' }]));
});

it('shows an incoming message', async () => {
  phone.server.deliverMessage({ body: 'Hola' });

  expect(await screen.findByTestId('message')).toHaveTextContent(/Hola/);
});

it('names the limit for a text that is too long', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(10_001));

  expect(await screen.findByText('A message can have up to 10,000 characters.')).toBeOnTheScreen();
});

it('shows the Offline banner without a connection', async () => {
  await act(async () => phone.setOnline(false));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('takes the direction of a message from its own text', async () => {
  phone.server.deliverMessage({ body: 'مرحبا Bo!' });

  expect(within(await screen.findByTestId('message')).getByText('مرحبا Bo!')).toHaveStyle({ writingDirection: 'rtl' });
});

it('opens a bare URL at once', async () => {
  const openUrl = jest.spyOn(phone.adapters.links, 'openUrl');
  phone.server.deliverMessage({ body: 'See https://example.org/plan.' });

  fireEvent.press(await screen.findByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.org/plan');
});

it('shows the target of a labelled link first', async () => {
  phone.server.deliverMessage({ kind: 'richtext', body: '[the plan](https://example.org/plan)' });

  fireEvent.press(await screen.findByRole('link'));

  expect(await screen.findByText('https://example.org/plan')).toBeOnTheScreen();
});

it('shows a mention under the current name of the user', async () => {
  phone.server.deliverMessage({ kind: 'richtext', body: `[@Old name](tern://users/${phone.server.peer.id})` });

  expect(await screen.findByRole('link', { name: '@Bob' })).toBeOnTheScreen();
});

it('closes the composer panel when the list is scrolled', async () => {
  phone.server.deliverMessage({ body: 'Hola' });
  await screen.findByTestId('message');
  fireEvent.press(screen.getByRole('button', { name: 'Attach' }));
  const documentTile = await screen.findByText('Document');

  fireEvent(screen.getByTestId('message-list'), 'scrollEndDrag');

  expect(documentTile).not.toBeOnTheScreen();
});
