import {
  ACK_TIMEOUT_MS,
  ApiError,
  type Acknowledgement,
  type ClientEventName,
  type ClientEvents,
  type ServerEventName,
  type ServerEvents,
} from '@tern/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';

import { NetworkError } from './api/NetworkError';
import type { SessionCore } from './session/SessionCore';

const RECONNECT_DELAY_MS = 500;
const RECONNECT_MAX_DELAY_MS = 10_000;

/** `connecting` lasts only until the first attempt ends. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface Connection {
  store: StoreApi<{ status: ConnectionStatus }>;
  open: () => void;
  isOnline: () => boolean;
  onConnect: (listener: () => void) => Unsubscribe;
  onEvent: <Name extends ServerEventName>(eventName: Name, listener: ServerEvents[Name]) => Unsubscribe;
  /** Rejects with an ApiError on a refusal, and with a NetworkError when offline or without an ack in time. */
  sendEvent: <Name extends ClientEventName>(
    eventName: Name,
    payload: ClientEvents[Name]['payload'],
  ) => Promise<ClientEvents[Name]['result']>;
}

export function createConnection(
  { adapters, credentials, scope }: Pick<SessionCore, 'adapters' | 'credentials' | 'scope'>,
  onSessionRevoked: () => void,
): Connection {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const socket = adapters.createSocket(credentials.apiUrl, {
    auth: { token: credentials.token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: RECONNECT_DELAY_MS,
    reconnectionDelayMax: RECONNECT_MAX_DELAY_MS,
  });

  /** Drops a connection that may be half open, and skips the remaining backoff. */
  function reconnectNow(): void {
    if (!scope.signal.aborted) {
      socket.disconnect().connect();
    }
  }

  function addListener(eventName: string, listener: (...payload: never[]) => void): Unsubscribe {
    socket.on(eventName, listener as () => void);
    return () => socket.off(eventName, listener as () => void);
  }

  socket.on('connect', () => store.setState({ status: 'online' }));

  socket.on('disconnect', (reason) => {
    // A buffered event would leave on the next connection, even if its message was cancelled meanwhile.
    socket.sendBuffer = [];
    store.setState({ status: 'offline' });
    if (reason === 'io server disconnect') {
      // The next handshake shows whether the session was revoked.
      reconnectNow();
    }
  });

  socket.on('connect_error', (error) => {
    store.setState({ status: 'offline' });
    if (error.message === 'session_invalid') {
      onSessionRevoked();
    } else if (!socket.active) {
      // socket.io does not retry after the server has rejected a handshake.
      scope.setTimeout(() => socket.connect(), RECONNECT_DELAY_MS + Math.random() * RECONNECT_MAX_DELAY_MS);
    }
  });

  scope.addCleanup(() => socket.disconnect());
  scope.addCleanup(adapters.connectivity.subscribe(reconnectNow));
  scope.addCleanup(
    adapters.appState.subscribe((isForeground) => {
      if (isForeground && !socket.connected) {
        reconnectNow();
      }
    }),
  );

  async function emitWithAck(eventName: string, payload: unknown): Promise<unknown> {
    const socketId = socket.id;
    if (!socket.connected) {
      throw new NetworkError(`Cannot send ${eventName} while disconnected`);
    }
    try {
      return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, payload);
    } catch {
      if (socket.id === socketId) {
        reconnectNow();
      }
      throw new NetworkError(`${eventName} was not acknowledged`);
    }
  }

  return {
    store,
    open: () => socket.connect(),
    isOnline: () => socket.connected,
    onConnect: (listener) => addListener('connect', listener),
    onEvent: addListener,
    async sendEvent<Name extends ClientEventName>(eventName: Name, payload: ClientEvents[Name]['payload']) {
      const ack = (await emitWithAck(eventName, payload)) as Acknowledgement<ClientEvents[Name]['result']>;
      if ('error' in ack) {
        throw new ApiError(ack.error.code, ack.error.message, ack.error.retryAfterSeconds);
      }
      return ack.data;
    },
  };
}
