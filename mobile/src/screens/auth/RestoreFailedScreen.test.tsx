import { screen, userEvent } from '@testing-library/react-native';

import { createPhone, signIn, type Phone } from '@/test/phoneFixture';
import { renderApp } from '@/test/renderApp';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  phone.server.storeMessage({ body: 'hello' });
  await signIn(phone);
  await phone.sessionManager.closeSession();
  await phone.adapters.corruptDatabase();
  await renderApp(phone);
  await userEvent.press(await screen.findByText('Reset Tern’s data'));
  expect(phone.adapters.reportedErrors.splice(0)).toEqual([new Error('file is not a database')]);
});

it('names what a reset deletes', async () => {
  expect(await screen.findByText(/^Unsent messages, drafts/)).toBeOnTheScreen();
});

it('syncs the chats again after a reset', async () => {
  await userEvent.press(await screen.findByText('Reset'));

  expect(await screen.findByText('hello')).toBeOnTheScreen();
});
