import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { hasLocalDatabase } from '@/database/openLocalDatabase';
import { createPhone, getSession, restartApp, signIn, type Phone } from '@/test/phoneFixture';

import { addPendingRevocation, sendPendingRevocations } from './pendingRevocations';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  phone.server.storeMessage({ body: 'hello' });
  await signIn(phone);
});

function recordRevocations() {
  const revokedTokens: unknown[] = [];
  phone.server.router.delete('/session', (request, _response, next) => {
    revokedTokens.push(request.get('Authorization'));
    next();
  });
  return revokedTokens;
}

it('restores cached chats on a cold start without a network', async () => {
  phone.setOnline(false);

  await restartApp(phone);

  const { syncedConversations } = getSession(phone).chatStore.getState();
  expect(Object.values(syncedConversations)).toMatchObject([{ conversation: { lastMessage: { body: 'hello' } } }]);
});

describe('with credentials that survived a reinstall', () => {
  beforeEach(async () => {
    await phone.sessionManager.closeSession();
    await phone.adapters.sqlite.deleteDatabase();
  });

  it('starts signed out', async () => {
    await phone.sessionManager.restoreSession();

    expect(phone.sessionManager.store.getState()).toEqual({ status: 'signedOut' });
  });

  it('revokes their token', async () => {
    const revokedTokens = recordRevocations();

    await phone.sessionManager.restoreSession();

    await waitFor(() => expect(revokedTokens).toContain('Bearer token'));
  });
});

it('deletes the database on sign-out', async () => {
  await phone.sessionManager.signOut();

  expect(await hasLocalDatabase(phone.adapters.sqlite)).toBe(false);
});

it('revokes the token of an offline sign-out when the network returns', async () => {
  const revokedTokens = recordRevocations();
  phone.setOnline(false);
  await phone.sessionManager.signOut();
  await sendPendingRevocations(phone.adapters.secureStorage, phone.apiUrl);

  phone.setOnline(true);

  await waitFor(() => expect(revokedTokens).toContain('Bearer token'));
});

it('revokes a pending token on the next start', async () => {
  const revokedTokens = recordRevocations();
  await addPendingRevocation(phone.adapters.secureStorage, 'pending');

  await restartApp(phone);

  await waitFor(() => expect(revokedTokens).toContain('Bearer pending'));
});

it('stops the first session when a second sign-in completes', async () => {
  const firstSession = getSession(phone);

  await phone.sessionManager.startSession({ ...phone.server.grant, token: 'second' });

  expect(firstSession.scope.signal.aborted).toBe(true);
});

it('closes the database of a session that fails to start', async () => {
  const { files, reportedErrors, sqlite } = phone.adapters;
  await phone.sessionManager.closeSession();
  jest.spyOn(files, 'openDirectory').mockRejectedValue(new Error('ENOSPC'));
  const openDatabase = jest.spyOn(sqlite, 'openDatabase');

  await phone.sessionManager.restoreSession();

  const connection = await openDatabase.mock.results.at(-1)?.value;
  expect(reportedErrors.splice(0)).toEqual([new Error('ENOSPC')]);
  await expect(connection.selectRows('SELECT 1')).rejects.toBeDefined();
});

describe('signing out during a task that never settles', () => {
  let signingOut: Promise<void>;

  beforeEach(async () => {
    getSession(phone).scope.runInBackground(new Promise(noop));
    signingOut = phone.sessionManager.signOut();
    await waitFor(() => expect(phone.sessionManager.store.getState().status).toBe('signedOut'));
  });

  afterEach(() => phone.adapters.advanceSeconds(3));

  it('deletes the credentials at once', async () => {
    expect(await phone.adapters.secureStorage.getItem('credentials')).toBeNull();
  });

  it('deletes the database after 3 seconds', async () => {
    phone.adapters.advanceSeconds(3);
    await signingOut;

    expect(await hasLocalDatabase(phone.adapters.sqlite)).toBe(false);
  });
});

it('signs out when the server reports the session as revoked', async () => {
  phone.server.io.use((_socket, next) => next(new Error('session_invalid')));

  phone.server.io.disconnectSockets(true);

  await waitFor(() => expect(phone.sessionManager.store.getState()).toEqual({ status: 'signedOut' }));
});
