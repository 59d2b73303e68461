import { waitFor } from '@testing-library/react-native';

import { hasLocalDatabase } from '@/database/openLocalDatabase';
import { createPhone, getSession, restartApp, signIn, type Phone } from '@/test/phoneFixture';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  phone.server.storeMessage({ body: 'hello' });
  await signIn(phone);
});

it('restores cached chats on a cold start without a network', async () => {
  phone.setOnline(false);

  await restartApp(phone);

  const { syncedConversations } = getSession(phone).chatStore.getState();
  expect(Object.values(syncedConversations)).toMatchObject([{ conversation: { lastMessage: { body: 'hello' } } }]);
});

it('drops credentials that survived a reinstall', async () => {
  await phone.sessionManager.closeSession();
  await phone.adapters.sqlite.deleteDatabase();

  await phone.sessionManager.restoreSession();

  expect(phone.sessionManager.store.getState()).toEqual({ status: 'signedOut' });
});

it('deletes the database on sign-out', async () => {
  await phone.sessionManager.signOut();

  expect(await hasLocalDatabase(phone.adapters.sqlite)).toBe(false);
});

it('revokes the token of an offline sign-out on the next start', async () => {
  const revokedTokens: unknown[] = [];
  phone.server.router.delete('/session', (request, _response, next) => {
    revokedTokens.push(request.get('Authorization'));
    next();
  });
  phone.setOnline(false);
  await phone.sessionManager.signOut();
  phone.setOnline(true);

  await restartApp(phone);

  await waitFor(() => expect(revokedTokens).toContain('Bearer token'));
});

it('signs out when the server reports the session as revoked', async () => {
  phone.server.io.use((_socket, next) => next(new Error('session_invalid')));

  phone.server.io.disconnectSockets(true);

  await waitFor(() => expect(phone.sessionManager.store.getState()).toEqual({ status: 'signedOut' }));
});
