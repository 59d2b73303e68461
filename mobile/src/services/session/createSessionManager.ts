import type { SessionGrant } from '@tern/protocol';
import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { hasLocalDatabase, openLocalDatabase } from '@/database/openLocalDatabase';

import { createSession, type Session } from '../createSession';
import { addPendingRevocation, sendPendingRevocations } from './pendingRevocations';
import type { Credentials } from './SessionCore';
import { ACCOUNT_QUERY_KEY } from '../queries/queryKeys';

const CREDENTIALS_KEY = 'credentials';

type StoredCredentials = Omit<Credentials, 'apiUrl'>;

export type SessionState =
  | { status: 'restoring' | 'restoreFailed' | 'signedOut' }
  | { status: 'signedIn'; session: Session; isNewAccount: boolean };

/** Owns the app's current session, and the data that it leaves on the phone. */
export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  /** After a failed restore, deletes the database and the files, and restores the session with an empty cache. */
  resetLocalData: () => Promise<void>;
  startSession: (grant: SessionGrant, isNewAccount?: boolean) => Promise<void>;
  /** Wipes the phone's data at once, and revokes the token when the server is reachable. */
  signOut: () => Promise<void>;
  /** Stops the session and keeps its data, as when the app exits. */
  closeSession: () => Promise<void>;
}

export function createSessionManager(adapters: DeviceAdapters, apiUrl: string): SessionManager {
  const { secureStorage, sqlite, reportError } = adapters;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  // A sign-in must not open the database while a sign-out is deleting it.
  const transitions = new PQueue({ concurrency: 1 });

  async function loadCredentials(): Promise<StoredCredentials | null> {
    const json = await secureStorage.getItem(CREDENTIALS_KEY);
    return json ? (JSON.parse(json) as StoredCredentials) : null;
  }

  function openSession(credentials: StoredCredentials): Promise<Session> {
    return createSession(adapters, { ...credentials, apiUrl }, () => {
      transitions.add(() => wipeRevokedSession(credentials.token)).catch(reportError);
    });
  }

  async function disposeSession(status: 'restoring' | 'signedOut'): Promise<void> {
    const state = store.getState();
    store.setState({ status }, true);
    if (state.status === 'signedIn') {
      await state.session.dispose();
    }
  }

  async function deleteFilesAndDatabase(): Promise<void> {
    await adapters.files.deleteAllFiles();
    await adapters.clearImageCache();
    await adapters.notifications.clearNotifications();
    // Deleted last: its presence makes the next start repeat a wipe that was interrupted.
    await sqlite.deleteDatabase();
  }

  async function deleteLocalData(): Promise<void> {
    await secureStorage.deleteItem(CREDENTIALS_KEY);
    if (await hasLocalDatabase(sqlite)) {
      await deleteFilesAndDatabase();
    }
  }

  function revokeTokens(): void {
    // The iOS keychain can be unreadable in the background.
    if (adapters.appState.isForeground()) {
      sendPendingRevocations(secureStorage, apiUrl).catch(reportError);
    }
  }

  async function wipeSession(): Promise<void> {
    // Without credentials, the next start completes the wipe if the app exits while the session is stopping.
    await secureStorage.deleteItem(CREDENTIALS_KEY);
    await disposeSession('signedOut');
    await deleteLocalData();
  }

  /** Writes nothing, so that a remote sign-out also wipes a full phone. */
  async function wipeRevokedSession(token: string): Promise<void> {
    const state = store.getState();
    if (state.status === 'signedIn' && state.session.credentials.token === token) {
      await wipeSession();
    }
  }

  async function signOut(): Promise<void> {
    const state = store.getState();
    if (state.status === 'signedIn') {
      await addPendingRevocation(secureStorage, state.session.credentials.token);
      await wipeSession();
      revokeTokens();
    }
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await loadCredentials();
      // The iOS keychain survives a reinstall, so credentials without a database belong to an earlier installation.
      if (credentials && (await hasLocalDatabase(sqlite))) {
        const session = await openSession(credentials);
        store.setState({ status: 'signedIn', session, isNewAccount: false }, true);
      } else {
        if (credentials) {
          await addPendingRevocation(secureStorage, credentials.token);
        }
        await deleteLocalData();
        store.setState({ status: 'signedOut' }, true);
      }
      revokeTokens();
    } catch (error) {
      reportError(error);
      store.setState({ status: 'restoreFailed' }, true);
    }
  }

  async function resetLocalData(): Promise<void> {
    if (store.getState().status === 'restoreFailed') {
      await deleteFilesAndDatabase();
      // Without a database, `restoreSession` would discard the credentials.
      const emptyDatabase = await openLocalDatabase(sqlite);
      await emptyDatabase.close();
      await restoreSession();
    }
  }

  async function startSession({ token, deviceId, account }: SessionGrant, isNewAccount: boolean): Promise<void> {
    const credentials: StoredCredentials = { token, deviceId, userId: account.id };
    // Two sign-ins can overlap, as when a QR code is approved during a password request.
    await signOut();
    await deleteLocalData();
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    const session = await openSession(credentials);
    session.queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    store.setState({ status: 'signedIn', session, isNewAccount }, true);
  }

  // Until its token is revoked, the server keeps pushing to a signed-out phone. Both last as long as the app.
  adapters.connectivity.subscribe(revokeTokens);
  adapters.appState.subscribe(revokeTokens);

  return {
    store,
    restoreSession: () => transitions.add(restoreSession),
    resetLocalData: () => transitions.add(resetLocalData),
    startSession: (grant, isNewAccount = false) => transitions.add(() => startSession(grant, isNewAccount)),
    signOut: () => transitions.add(signOut),
    closeSession: () => transitions.add(() => disposeSession('restoring')),
  };
}
