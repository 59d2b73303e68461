import type { Call } from '@tern/protocol';
import { difference, omit } from 'es-toolkit';

import {
  findCallParticipant,
  selectIncomingCall,
  selectOngoingCall,
  type CallState,
  type CallStore,
} from '@/stores/callStore';

import type { SessionCore } from '../session/SessionCore';

const SYNC_RETRY_DELAY_MS = 3000;

/** An acknowledgement and an event can overtake each other, so the higher version wins. */
export function saveCall(store: CallStore, call: Call): void {
  const { callsById } = store.getState();
  if (call.version > (callsById[call.id]?.version ?? 0)) {
    store.setState({ callsById: { ...callsById, [call.id]: call } });
  }
}

async function waitUntilSynced(store: CallStore): Promise<CallState> {
  while (!store.getState().isSynced) {
    await new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
    });
  }
  return store.getState();
}

/** Keeps `callsById` equal to the server's calls. The returned function resolves after checking it again. */
export function watchServerCalls(
  { adapters, connection, scope }: SessionCore,
  store: CallStore,
): () => Promise<CallState> {
  async function loadLiveCalls(): Promise<void> {
    const knownIds = Object.keys(store.getState().callsById);
    const joinedCallId = selectOngoingCall(store.getState())?.call?.id ?? null;
    const liveCalls = await connection.sendEvent('call:sync', { joinedCallId });

    const endedIds = difference(
      knownIds,
      liveCalls.map(({ id }) => id),
    );
    liveCalls.forEach((call) => saveCall(store, call));
    store.setState(({ callsById }) => ({ callsById: omit(callsById, endedIds), isSynced: true }));
    await resendDeclines(liveCalls);
  }

  /** A decline made offline, as from a notification on a cold start, has not reached the server. */
  async function resendDeclines(liveCalls: Call[]): Promise<void> {
    const state = store.getState();
    for (const call of liveCalls) {
      const isDeclined = state.handledCallIds.includes(call.id) && call.id !== selectOngoingCall(state)?.call?.id;
      if (isDeclined && findCallParticipant(call, state.userId)?.status === 'ringing') {
        await connection.sendEvent('call:leave', { callId: call.id, hasFailed: false });
      }
    }
  }

  function syncCalls(): void {
    const sync = loadLiveCalls().catch((error: unknown) => {
      if (connection.isOnline()) {
        scope.setTimeout(syncCalls, SYNC_RETRY_DELAY_MS);
      }
      throw error;
    });
    scope.runInBackground(sync);
  }

  /** A suspended app may have missed a call's start or end without its socket having closed yet. */
  function refreshCalls(): Promise<CallState> {
    if (!selectOngoingCall(store.getState())) {
      store.setState({ isSynced: false });
      syncCalls();
    }
    return waitUntilSynced(store);
  }

  connection.onConnect(syncCalls);
  connection.onEvent('call:changed', (call) => saveCall(store, call));
  connection.store.subscribe(({ status }) => {
    if (status !== 'online') {
      store.setState({ isSynced: false });
    }
  });
  scope.addCleanup(
    adapters.appState.subscribe((isForeground) => {
      if (isForeground && !store.getState().isForeground && selectIncomingCall(store.getState())) {
        void refreshCalls();
      }
      store.setState({ isForeground });
    }),
  );
  return refreshCalls;
}
