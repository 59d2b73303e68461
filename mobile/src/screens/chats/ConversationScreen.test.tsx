import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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
