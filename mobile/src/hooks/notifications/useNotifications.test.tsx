import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPhone, signIn, type Phone } from '@/test/phoneFixture';
import { renderApp } from '@/test/renderApp';

async function signInAndExit(phone: Phone) {
  await signIn(phone);
  await phone.sessionManager.closeSession();
}

/** Resolves once the app has connected and fetched a message that arrived while it was closed. */
async function launchApp(phone: Phone) {
  await signInAndExit(phone);
  phone.server.storeMessage({ body: 'Hello' });
  await renderApp(phone);
  await screen.findByText('Hello');
}

it('opens the chat of the notification that launched the app', async () => {
  const phone = await createPhone();
  const { adapters, server } = phone;
  await signInAndExit(phone);
  server.storeMessage({ body: 'Hello' });
  adapters.notifications.tapNotification({ type: 'message', conversationId: server.conversation.id, seq: 1 });

  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Bob' })).toBeOnTheScreen();
});

it.each([
  { showsNotificationPreviews: true, expected: { title: 'Bob', body: 'Lunch today?' } },
  { showsNotificationPreviews: false, expected: { title: 'Tern', body: 'New message' } },
])(
  'shows $expected when showsNotificationPreviews is $showsNotificationPreviews',
  async ({ expected, ...settings }) => {
    const phone = await createPhone();
    Object.assign(phone.server.grant.account, settings);
    await launchApp(phone);

    phone.server.deliverMessage({ kind: 'richtext', body: '**Lunch** today?' });

    await waitFor(() => expect(phone.adapters.notifications.getShownNotifications()).toMatchObject([expected]));
  },
);

it('does not ask for permission at launch', async () => {
  const phone = await createPhone();
  phone.adapters.notifications.store.setState({ permission: 'undetermined' });

  await launchApp(phone);

  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  expect(await phone.adapters.notifications.getPermission()).toBe('undetermined');
});

it('offers notifications once a message has arrived', async () => {
  const phone = await createPhone();
  phone.adapters.notifications.store.setState({ permission: 'undetermined' });
  await launchApp(phone);

  phone.server.deliverMessage();
  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(await phone.adapters.notifications.getPermission()).toBe('granted');
});

it('clears every notification on sign-out', async () => {
  const phone = await createPhone();
  const session = await signIn(phone);
  await session.notifications.showNotification(() => ({
    target: { type: 'friendRequest', userId: 'user' },
    title: 'Bob',
    body: '',
  }));

  await phone.sessionManager.signOut();

  expect(phone.adapters.notifications.getShownNotifications()).toEqual([]);
});
