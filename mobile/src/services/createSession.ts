import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { openLocalDatabase } from '@/database/openLocalDatabase';
import { loadChatStore } from '@/stores/chatStore';

import { createHttpClient } from './api/createHttpClient';
import { createReadPositions, type ReadPositions } from './chat/createReadPositions';
import { createTimelines, type Timelines } from './chat/createTimelines';
import { createTyping, type Typing } from './chat/createTyping';
import { createConnection } from './connection';
import { createOutbox, type Outbox } from './outbox/createOutbox';
import { createPresenceStore, type PresenceStore } from './presence';
import { invalidateQueriesOnEvents } from './queries/invalidateQueriesOnEvents';
import { loadQueryClient } from './queries/loadQueryClient';
import type { Credentials, SessionCore } from './session/SessionCore';
import { createSessionScope } from './session/sessionScope';
import { createConversationSync, type ConversationSync } from './sync/createConversationSync';
import { createListSync, type ListSync } from './sync/createListSync';

/** One signed-in device. */
export interface Session extends SessionCore {
  sync: ConversationSync;
  listSync: ListSync;
  outbox: Outbox;
  timelines: Timelines;
  readPositions: ReadPositions;
  typing: Typing;
  presenceStore: PresenceStore;
  /** Stops all work and closes the database, leaving its data. */
  dispose: () => Promise<void>;
}

/** Resolves as soon as the cache is loaded; the connection opens in the background. */
export async function createSession(
  adapters: DeviceAdapters,
  credentials: Credentials,
  onSessionRevoked: () => void,
): Promise<Session> {
  const core = await createSessionCore(adapters, credentials, onSessionRevoked);
  const sync = createConversationSync(core);
  const session: Session = {
    ...core,
    sync,
    listSync: createListSync(core, sync),
    outbox: createOutbox(core, sync),
    timelines: createTimelines(core, sync),
    readPositions: createReadPositions(core),
    typing: createTyping(core),
    presenceStore: createPresenceStore(core),
    async dispose() {
      await core.scope.dispose();
      await core.database.close();
    },
  };
  invalidateQueriesOnEvents(core);
  core.connection.open();
  return session;
}

async function createSessionCore(
  adapters: DeviceAdapters,
  credentials: Credentials,
  onSessionRevoked: () => void,
): Promise<SessionCore> {
  const scope = createSessionScope(adapters);
  const database = await openLocalDatabase(adapters.sqlite);
  const chatStore = await loadChatStore(database);
  const connection = createConnection({ adapters, credentials, scope }, onSessionRevoked);
  return {
    adapters,
    credentials,
    scope,
    database,
    chatStore,
    connection,
    http: createHttpClient(credentials.apiUrl, { token: credentials.token, signal: scope.signal, onSessionRevoked }),
    queryClient: await loadQueryClient({ database, scope, connection }),
    getServerTime: () => adapters.clock.now() + (chatStore.getState().serverClockOffsetMs ?? 0),
  };
}
