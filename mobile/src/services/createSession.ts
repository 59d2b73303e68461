import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { openLocalDatabase } from '@/database/openLocalDatabase';
import { loadChatStore } from '@/stores/chatStore';

import { createHttpClient } from './api/createHttpClient';
import { createCalls, type Calls } from './calls/createCalls';
import { createConversationSettings, type ConversationSettings } from './chat/createConversationSettings';
import { createMessageActions, type MessageActions } from './chat/createMessageActions';
import { createReadPositions, type ReadPositions } from './chat/createReadPositions';
import { createTimelines, type Timelines } from './chat/createTimelines';
import { createTyping, type Typing } from './chat/createTyping';
import { createConnection } from './connection';
import { createDeviceTransfers, type DeviceTransfers } from './devices/createDeviceTransfers';
import { loadUserDirectory } from './friends/loadUserDirectory';
import { watchGroupEvents } from './groups/watchGroupEvents';
import { loadMomentComposer, type MomentComposer } from './moments/loadMomentComposer';
import { watchMomentPhotos } from './moments/watchMomentPhotos';
import { watchMoments } from './moments/watchMoments';
import { createNotificationService, type NotificationService } from './notifications/createNotificationService';
import { createOutbox, type Outbox } from './outbox/createOutbox';
import { createPresenceStore, type PresenceStore } from './presence';
import { invalidateQueriesOnEvents } from './queries/invalidateQueriesOnEvents';
import { loadQueryClient } from './queries/loadQueryClient';
import type { Credentials, SessionCore } from './session/SessionCore';
import { createSessionScope } from './session/sessionScope';
import { createConversationSync, type ConversationSync } from './sync/createConversationSync';
import { createListSync, type ListSync } from './sync/createListSync';
import { loadTransfers, type Transfers } from './transfers/loadTransfers';
import { watchOrphanedImports } from './transfers/watchOrphanedImports';
import { createTranslations, type Translations } from './translations/createTranslations';
import { loadVoice, type Voice } from './voice/loadVoice';

/** One signed-in device. */
export interface Session extends SessionCore {
  sync: ConversationSync;
  listSync: ListSync;
  outbox: Outbox;
  transfers: Transfers;
  deviceTransfers: DeviceTransfers;
  voice: Voice;
  calls: Calls;
  timelines: Timelines;
  messageActions: MessageActions;
  readPositions: ReadPositions;
  conversationSettings: ConversationSettings;
  typing: Typing;
  translations: Translations;
  notifications: NotificationService;
  presenceStore: PresenceStore;
  momentComposer: MomentComposer;
  /** Stops all work and closes the database, leaving its data. */
  dispose: () => Promise<void>;
}

/** Resolves as soon as the cache is loaded; the connection opens in the background. */
export async function createSession(
  adapters: DeviceAdapters,
  credentials: Credentials,
  onSessionRevoked: () => void,
): Promise<Session> {
  const scope = createSessionScope(adapters);
  const database = await openLocalDatabase(adapters.sqlite);

  async function disposeSession(): Promise<void> {
    await scope.dispose();
    await database.close();
  }

  try {
    const core = await createSessionCore({ adapters, credentials, scope, database }, onSessionRevoked);
    return { ...(await startServices(core)), dispose: disposeSession };
  } catch (error) {
    await disposeSession();
    throw error;
  }
}

async function startServices(core: SessionCore): Promise<Omit<Session, 'dispose'>> {
  const sync = createConversationSync(core);
  const transfers = await loadTransfers(core);
  const outbox = createOutbox(core, sync, transfers);
  const voice = await loadVoice(core, outbox, transfers);
  const notifications = createNotificationService(core);
  const services = {
    ...core,
    sync,
    listSync: createListSync(core, sync),
    outbox,
    conversationSettings: createConversationSettings(core, sync, outbox, voice),
    transfers,
    voice,
    calls: createCalls(core, voice),
    deviceTransfers: createDeviceTransfers(core, transfers),
    timelines: createTimelines(core, sync),
    messageActions: createMessageActions(core, sync),
    readPositions: createReadPositions(core),
    typing: createTyping(core),
    translations: createTranslations(core),
    notifications,
    presenceStore: createPresenceStore(core),
    momentComposer: await loadMomentComposer(core, transfers),
  };
  invalidateQueriesOnEvents(core);
  watchMoments(core);
  watchMomentPhotos(core, transfers);
  watchGroupEvents(core, sync);
  watchOrphanedImports(core, transfers);
  core.connection.open();
  return services;
}

async function createSessionCore(
  { adapters, credentials, scope, database }: Pick<SessionCore, 'adapters' | 'credentials' | 'scope' | 'database'>,
  onSessionRevoked: () => void,
): Promise<SessionCore> {
  const chatStore = await loadChatStore(database);
  const connection = createConnection({ adapters, credentials, scope }, onSessionRevoked);
  const http = createHttpClient(credentials.apiUrl, {
    token: credentials.token,
    signal: scope.signal,
    onSessionRevoked,
  });
  const queryClient = await loadQueryClient({ database, scope, connection });
  return {
    adapters,
    credentials,
    scope,
    database,
    chatStore,
    connection,
    http,
    queryClient,
    userDirectory: await loadUserDirectory({ adapters, connection, database, http, queryClient, scope }),
    getServerTime: () => adapters.clock.now() + (chatStore.getState().serverClockOffsetMs ?? 0),
  };
}
