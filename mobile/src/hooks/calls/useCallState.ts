import type { Call } from '@tern/protocol';
import { noop } from 'es-toolkit';
import { use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CallAdapter } from '@/adapters/CallAdapter';
import { useAdapters } from '@/context/AppContext';
import { SessionContext, useSession } from '@/context/SessionContext';
import type { Calls } from '@/services/calls/createCalls';
import {
  selectIncomingCall,
  selectIsCallScreenOpen,
  selectIsEndedCallClosing,
  selectLiveCall,
  type CallState,
} from '@/stores/callStore';

export function useCalls(): Calls {
  return useSession().calls;
}

export function useCallAdapter(): CallAdapter {
  return useAdapters().calls;
}

/** Re-renders only when the selected value changes by shallow comparison. */
export function useCallState<Selected>(selector: (state: CallState) => Selected): Selected {
  return useStore(useCalls().store, useShallow(selector));
}

export function useIncomingCall(): Call | undefined {
  return useCallState(selectIncomingCall);
}

export function useIsEndedCallClosing(): boolean {
  return useCallState(selectIsEndedCallClosing);
}

export function useLiveCall(conversationId: string): Call | undefined {
  return useCallState((state) => selectLiveCall(state, conversationId));
}

/** Whether a call covers the app's screens. False while nobody is signed in. */
export function useIsCallScreenOpen(): boolean {
  const store = use(SessionContext)?.calls.store;
  return useSyncExternalStore(
    store?.subscribe ?? (() => noop),
    () => !!store && selectIsCallScreenOpen(store.getState()),
  );
}
