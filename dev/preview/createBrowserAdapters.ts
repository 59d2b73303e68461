import { noop } from 'es-toolkit';
import { io } from 'socket.io-client';

import type { DeviceAdapters, Unsubscribe } from '@/adapters/DeviceAdapters';
import { systemClock } from '@/adapters/systemClock';

import { browserAudio } from './browserAudio';
import { browserCalls } from './browserCalls';
import { browserLocalization } from './browserLocalization';
import { browserPhotoPicker } from './browserPhotoPicker';
import { createBrowserAddressBook } from './createBrowserAddressBook';
import { createBrowserFiles } from './createBrowserFiles';
import { createBrowserNotifications } from './createBrowserNotifications';
import { createBrowserQrScanner } from './createBrowserQrScanner';
import { createBrowserSqlite } from './createBrowserSqlite';

function subscribeToEvents(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach((eventName) => window.addEventListener(eventName, listener));
  return () => eventNames.forEach((eventName) => window.removeEventListener(eventName, listener));
}

/** The page's fragment stands in for a deep link, as in `/#tern://…`. */
function getFragmentUrl(): string {
  return location.hash.slice(1);
}

export function createBrowserAdapters(deviceKey: string): DeviceAdapters {
  return {
    description: { name: 'Browser preview', platform: 'android' },
    locale: {
      languageTag: navigator.language,
      regionCode: new Intl.Locale(navigator.language).region ?? null,
      uses24HourClock: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
    },
    localization: browserLocalization,
    clock: systemClock,
    secureStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      deleteItem: async (key) => sessionStorage.removeItem(key),
    },
    sqlite: createBrowserSqlite(deviceKey),
    appState: {
      isForeground: () => !document.hidden,
      subscribe: (listener) => subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
    },
    connectivity: { subscribe: (listener) => subscribeToEvents(['online', 'offline'], listener) },
    crypto: {
      createUuid: () => crypto.randomUUID(),
      async computeSha256(text) {
        const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
        return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
      },
    },
    links: {
      getInitialUrl: async () => getFragmentUrl() || null,
      subscribe: (listener) => subscribeToEvents(['hashchange'], () => listener(getFragmentUrl())),
      openUrl: async (url) =>
        void window.open(
          url.startsWith('tern:') ? `#${url}` : url,
          url.startsWith('tern:') ? '_self' : '_blank',
          'noopener',
        ),
      openSettings: async () => alert('On a phone, this opens the system settings for Tern.'),
    },
    addressBook: createBrowserAddressBook(),
    qrScanner: createBrowserQrScanner(),
    notifications: createBrowserNotifications(),
    calls: browserCalls,
    photoPicker: browserPhotoPicker,
    files: createBrowserFiles(deviceKey),
    audio: browserAudio,
    createSocket: io,
    copyText: (text) => navigator.clipboard.writeText(text),
    shareText: async (text) => alert(`On a phone, this opens the share sheet with:\n${text}`),
    playHaptic: noop,
    clearImageCache: async () => undefined,
    hideSplashScreen: noop,
    reportError: (error) => console.error(error),
  };
}
