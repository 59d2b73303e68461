import { createTestAdapters, type TestAdapters } from '@tern/dev/mobile/createTestAdapters';
import { InMemoryChatServer } from '@tern/dev/mobile/InMemoryChatServer';
import { startTcpProxy } from '@tern/dev/startTcpProxy';
import { configure, waitFor } from '@testing-library/react-native/pure';

import { createSessionManager, type SessionManager } from '@/services/session/createSessionManager';

configure({ asyncUtilTimeout: 15_000 });

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

export function addTestCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export interface Phone {
  server: InMemoryChatServer;
  apiUrl: string;
  adapters: TestAdapters;
  sessionManager: SessionManager;
  setOnline: (isOnline: boolean) => void;
}

/** A signed-out phone and its in-memory server, which last for the current test. */
export async function createPhone(): Promise<Phone> {
  const server = await new InMemoryChatServer().start();
  const proxy = await startTcpProxy(server.url);
  const adapters = createTestAdapters();
  const sessionManager = createSessionManager(adapters, proxy.url);
  addTestCleanup(async () => {
    await sessionManager.closeSession();
    await proxy.close();
    await server.close();
    expect(adapters.reportedErrors).toEqual([]);
  });

  function setOnline(isOnline: boolean) {
    proxy.setBlocked(!isOnline);
    adapters.notifyConnectivityChange();
  }
  return { server, apiUrl: proxy.url, adapters, sessionManager, setOnline };
}

export function getSession({ sessionManager }: Phone) {
  const state = sessionManager.store.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected status signedIn, but it is ${state.status}`);
  }
  return state.session;
}

export async function waitUntilSynced(phone: Phone) {
  await waitFor(() => expect(getSession(phone).connection.isOnline()).toBe(true), { interval: 5 });
  await getSession(phone).scope.waitUntilIdle();
}

export async function signIn(phone: Phone) {
  await phone.sessionManager.startSession(phone.server.grant);
  await waitUntilSynced(phone);
  return getSession(phone);
}

export async function restartApp(phone: Phone) {
  await phone.sessionManager.closeSession();
  await phone.sessionManager.restoreSession();
}
