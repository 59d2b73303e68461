import type { Call, NotificationContent, NotificationTarget } from '@tern/protocol';
import PQueue from 'p-queue';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';
import { findCallParticipant, isCallRinging, selectIncomingCall, type CallState } from '@/stores/callStore';

import type { Session } from '../createSession';

export type DescribeCall = (
  call: Call,
  options: { kind: 'incoming' | 'missed'; showsPreviews: boolean },
) => Pick<NotificationContent, 'title' | 'body'>;

function selectBackgroundCall(state: CallState): Call | undefined {
  return state.isForeground ? undefined : selectIncomingCall(state);
}

function isCallMissed({ callsById, handledCallIds, userId }: CallState, callId: string): boolean {
  const status = findCallParticipant(callsById[callId], userId)?.status;
  return (status === 'missed' || status === 'busy') && !handledCallIds.includes(callId);
}

/** Notifies of a call that rings in the background or is missed, and dismisses ringing that is over. */
export function watchCallNotifications(
  { adapters, calls: { store }, notifications, scope }: Session,
  describeCall: DescribeCall,
): Unsubscribe {
  const queue = new PQueue({ concurrency: 1 });

  function showNotification(call: Call, kind: 'incoming' | 'missed'): void {
    const { id: callId, conversationId, messageSeq: seq } = call;
    const target: NotificationTarget =
      kind === 'incoming' ? { type: 'call', callId, conversationId } : { type: 'message', conversationId, seq, callId };
    scope.runInBackground(
      queue.add(() =>
        notifications.showNotification(({ showsPreviews }) => ({
          target,
          ...describeCall(call, { kind, showsPreviews }),
        })),
      ),
    );
  }

  async function dismissFinishedRinging(): Promise<void> {
    for (const target of await adapters.notifications.listShownTargets()) {
      const state = store.getState();
      if (target.type === 'call' && !isCallRinging(state, state.callsById[target.callId])) {
        await adapters.notifications.dismissNotification(target);
      }
    }
  }

  return store.subscribe((state, previousState) => {
    const backgroundCall = selectBackgroundCall(state);
    if (backgroundCall && backgroundCall.id !== selectBackgroundCall(previousState)?.id) {
      showNotification(backgroundCall, 'incoming');
    }
    if (state.callsById !== previousState.callsById) {
      Object.values(state.callsById)
        .filter(({ id }) => isCallMissed(state, id) && !isCallMissed(previousState, id))
        .forEach((call) => showNotification(call, 'missed'));
      scope.runInBackground(queue.add(dismissFinishedRinging));
    }
  });
}
