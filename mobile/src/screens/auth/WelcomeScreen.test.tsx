import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderApp } from '@/test/renderApp';

async function submitSignIn(address: string, password: string) {
  fireEvent.changeText(await screen.findByLabelText('Phone or e-mail'), address);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('shows a wrong password inline', async () => {
  const phone = await createPhone();
  phone.server.router.post('/auth/sign-in/password', (_request, response) =>
    response.status(401).json({ code: 'wrong_credentials', message: '' }),
  );
  await renderApp(phone);

  await submitSignIn('alice@example.org', 'wrong');

  expect(await screen.findByText(/password doesn’t match/)).toBeOnTheScreen();
});

it('shows an incomplete address inline', async () => {
  await renderApp(await createPhone());

  await submitSignIn('alice@', 'password');

  expect(await screen.findByText('Enter a full phone number or an e-mail address.')).toBeOnTheScreen();
});

it('offers the country of the phone for a national number', async () => {
  await renderApp(await createPhone());

  fireEvent.changeText(await screen.findByLabelText('Phone or e-mail'), '020');

  expect(await screen.findByRole('button', { name: 'Country: United Kingdom +44' })).toBeOnTheScreen();
});

it('does not focus the empty password field when a code is requested', async () => {
  await renderApp(await createPhone());
  fireEvent.changeText(await screen.findByLabelText('Phone or e-mail'), 'alice@example.org');
  const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  fireEvent.press(screen.getByLabelText('Get a code'));

  await screen.findByText('Check your e-mail');
  expect(focusInput).not.toHaveBeenCalled();
});
