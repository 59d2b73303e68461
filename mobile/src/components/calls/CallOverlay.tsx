import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDialog } from '@/components/ui/PermissionDialog';
import { useCallNotifications } from '@/hooks/calls/useCallNotifications';
import { useCalls, useCallState, useIncomingCall } from '@/hooks/calls/useCallState';
import { useConversation } from '@/hooks/conversation/useConversation';
import type { CurrentCall } from '@/stores/callStore';

import { CallBar } from './CallBar';
import { DirectCallView } from './DirectCallView';
import { EndedCallView } from './EndedCallView';
import { FloatingCallWindow } from './FloatingCallWindow';
import { GroupCallView } from './GroupCallView';
import { IncomingCallView } from './IncomingCallView';

function CurrentCallView({ current }: { current: CurrentCall }): ReactNode {
  const isGroup = useConversation(current.conversationId)?.type === 'group';
  if (current.isMinimized) {
    return current.media === 'video' ? <FloatingCallWindow current={current} /> : <CallBar current={current} />;
  }
  if (current.endReason) {
    return <EndedCallView current={current} />;
  }
  return isGroup ? <GroupCallView current={current} /> : <DirectCallView current={current} />;
}

export function CallOverlay(): ReactNode {
  const { t } = useTranslation();
  const { clearDeniedPermission } = useCalls();
  const incomingCall = useIncomingCall();
  const current = useCallState((state) => state.current);
  const deniedPermission = useCallState((state) => state.deniedPermission);
  useCallNotifications();

  if (deniedPermission) {
    return (
      <PermissionDialog
        title={t(`calls.permission.${deniedPermission}.title`)}
        description={t(`calls.permission.${deniedPermission}.description`)}
        onClose={clearDeniedPermission}
      />
    );
  }
  return incomingCall ? <IncomingCallView call={incomingCall} /> : current && <CurrentCallView current={current} />;
}
