import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '@/adapters/Notifications';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { watchCallNotifications, type DescribeCall } from '@/services/calls/watchCallNotifications';
import { isCallRinging, selectOngoingCall } from '@/stores/callStore';

import { useCallState } from './useCallState';
import { useStartCall } from './useStartCall';

/** Raises the ringing, missed and ongoing call notifications, and acts on the first one's buttons. */
export function useCallNotifications(): void {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const { joinCall } = useStartCall();
  const isInCall = useCallState((state) => selectOngoingCall(state) !== undefined);
  const { adapters, calls, notifications, scope } = session;

  const describeCall = useEffectEvent<DescribeCall>(({ caller, media }, { kind, showsPreviews }) => ({
    title: showsPreviews ? getUserName(caller) : t('common.appName'),
    body: t(`calls.${kind}.${media}`),
  }));

  const handleResponse = useEffectEvent(async ({ target, actionId }: NotificationResponse) => {
    if (target.type !== 'call') {
      return;
    }
    if (actionId === 'decline') {
      calls.declineCall(target.callId);
      return;
    }
    const state = await calls.refreshCalls();
    const call = state.callsById[target.callId];
    if (!isCallRinging(state, call)) {
      navigation.navigate('Conversation', { conversationId: target.conversationId }, { pop: true });
    } else if (actionId === 'accept') {
      joinCall(call);
    }
  });

  const startForegroundService = useEffectEvent(() =>
    adapters.calls.startForegroundService({ title: t('calls.ongoingCall'), body: t('calls.restore') }),
  );

  useEffect(() => {
    const actions = [
      { id: 'decline', label: t('calls.decline'), opensApp: false, isDestructive: true },
      { id: 'accept', label: t('calls.accept'), opensApp: true },
    ];
    scope.runInBackground(adapters.notifications.registerActions('call', actions));
  }, [adapters, scope, t]);
  useEffect(() => watchCallNotifications(session, (call, options) => describeCall(call, options)), [session]);
  useEffect(() => notifications.onResponse('call', (response) => void handleResponse(response)), [notifications]);
  useEffect(() => (isInCall ? startForegroundService() : undefined), [isInCall]);
}
