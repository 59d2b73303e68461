import { hash, randomUUID } from 'node:crypto';

import { createClock } from '@sinonjs/fake-timers';
import { noop } from 'es-toolkit';
import { io } from 'socket.io-client';
import initSqlJs from 'sql.js';

import type { DeviceAdapters, SecureStorage } from '@/adapters/DeviceAdapters';

import { createFakeAddressBook } from './createFakeAddressBook';
import { createFakeAudio, type FakeAudio } from './createFakeAudio';
import { createFakeCalls, type FakeCalls } from './createFakeCalls';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeLocalization } from './createFakeLocalization';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createListenerSet } from './createListenerSet';
import { createMemoryDatabaseFile, createSqlJsSqlite } from './createSqlJsSqlite';

export interface TestAdapters extends DeviceAdapters {
  /** Moves the phone's clock, which otherwise stands still, and fires the timers that fall due. */
  advanceSeconds: (seconds: number) => void;
  setForeground: (isForeground: boolean) => void;
  notifyConnectivityChange: () => void;
  receiveUrl: (url: string) => void;
  /** Overwrites the database file with bytes that SQLite cannot read. */
  corruptDatabase: () => Promise<void>;
  notifications: FakeNotifications;
  calls: FakeCalls;
  files: FakeFiles;
  audio: FakeAudio;
  copiedTexts: string[];
  openedUrls: string[];
  reportedErrors: unknown[];
}

function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** One phone. Its storage outlives a session, so passing it to a new session is a restart of the app. */
export function createTestAdapters(overrides: Partial<DeviceAdapters> = {}): TestAdapters {
  const fakeClock = createClock(Date.now());
  const appStateListeners = createListenerSet<boolean>();
  const connectivityListeners = createListenerSet();
  const urlListeners = createListenerSet<string>();
  const copiedTexts: string[] = [];
  const openedUrls: string[] = [];
  const reportedErrors: unknown[] = [];
  const files = createFakeFiles();
  const databaseFile = createMemoryDatabaseFile();
  let isForeground = true;

  return {
    description: { name: 'Test phone', platform: 'ios' },
    locale: { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true },
    localization: createFakeLocalization(),
    clock: {
      now: () => fakeClock.now,
      setTimeout(callback, delayMs) {
        const timer = fakeClock.setTimeout(callback, delayMs);
        return () => fakeClock.clearTimeout(timer);
      },
    },
    secureStorage: createMemorySecureStorage(),
    sqlite: createSqlJsSqlite(initSqlJs(), databaseFile),
    appState: { isForeground: () => isForeground, subscribe: appStateListeners.subscribe },
    connectivity: { subscribe: connectivityListeners.subscribe },
    crypto: { createUuid: randomUUID, computeSha256: async (text) => hash('sha256', text) },
    links: {
      getInitialUrl: async () => null,
      subscribe: urlListeners.subscribe,
      openUrl: async (url) => void openedUrls.push(url),
      openSettings: async () => void openedUrls.push('app-settings:'),
    },
    addressBook: createFakeAddressBook(),
    qrScanner: { hasPermission: async () => true, requestPermission: async () => true, Camera: () => null },
    photoPicker: createFakePhotoPicker(),
    createSocket: io,
    copyText: async (text) => void copiedTexts.push(text),
    shareText: async () => undefined,
    playHaptic: noop,
    clearImageCache: async () => undefined,
    hideSplashScreen: noop,
    reportError: (error) => reportedErrors.push(error),
    ...overrides,

    advanceSeconds: (seconds) => void fakeClock.tick(seconds * 1000),
    setForeground(value) {
      isForeground = value;
      appStateListeners.notifyListeners(value);
    },
    notifyConnectivityChange: connectivityListeners.notifyListeners,
    receiveUrl: urlListeners.notifyListeners,
    corruptDatabase: () => databaseFile.writeBytes(() => new Uint8Array(4096).fill(1)),
    calls: createFakeCalls(),
    notifications: createFakeNotifications(),
    files,
    audio: createFakeAudio(files),
    copiedTexts,
    openedUrls,
    reportedErrors,
  };
}
