import type { QueryClient } from '@tanstack/query-core';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { LocalDatabase } from '@/database/openLocalDatabase';
import type { ChatStore } from '@/stores/chatStore';

import type { HttpClient } from '../api/createHttpClient';
import type { Connection } from '../connection';
import type { SessionScope } from './sessionScope';
import type { UserDirectory } from '../friends/loadUserDirectory';

export interface Credentials {
  apiUrl: string;
  token: string;
  userId: string;
  deviceId: string;
}

/** What every service of a signed-in device is built from. */
export interface SessionCore {
  adapters: DeviceAdapters;
  credentials: Credentials;
  scope: SessionScope;
  database: LocalDatabase;
  http: HttpClient;
  connection: Connection;
  queryClient: QueryClient;
  chatStore: ChatStore;
  userDirectory: UserDirectory;
  /** The phone's clock, corrected to the server's. */
  getServerTime: () => number;
}
