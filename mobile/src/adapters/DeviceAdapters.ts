import type { DeviceDescription } from '@tern/protocol';
import type { ManagerOptions, Socket, SocketOptions } from 'socket.io-client';

import type { AddressBook } from './AddressBook';
import type { Audio } from './Audio';
import type { CallAdapter } from './CallAdapter';
import type { Files } from './Files';
import type { Localization } from './Localization';
import type { Notifications } from './Notifications';
import type { PhotoPicker } from './PhotoPicker';
import type { QrScanner } from './QrScanner';
import type { Sqlite } from './Sqlite';

export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch, on the phone's clock. */
  now: () => number;
  setTimeout: (callback: () => void, delayMs: number) => CancelTimer;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface AppState {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` when the phone gains, loses or switches its network. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Crypto {
  createUuid: () => string;
  /** Returns the hexadecimal digest of the UTF-8 encoding of `text`. */
  computeSha256: (text: string) => Promise<string>;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface Links {
  /** The link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

/** Everything that a browser cannot run or a test must control. An entry point hands it to `App`. */
export interface DeviceAdapters {
  description: DeviceDescription;
  locale: DeviceLocale;
  localization: Localization;
  clock: Clock;
  secureStorage: SecureStorage;
  sqlite: Sqlite;
  files: Files;
  audio: Audio;
  appState: AppState;
  connectivity: Connectivity;
  crypto: Crypto;
  links: Links;
  photoPicker: PhotoPicker;
  calls: CallAdapter;
  notifications: Notifications;
  addressBook: AddressBook;
  qrScanner: QrScanner;
  createSocket: (url: string, options: Partial<ManagerOptions & SocketOptions>) => Socket;
  copyText: (text: string) => Promise<void>;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  playHaptic: () => void;
  clearImageCache: () => Promise<void>;
  hideSplashScreen: () => void;
  reportError: (error: unknown) => void;
}
