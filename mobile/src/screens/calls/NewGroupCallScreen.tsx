import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalleePicker } from '@/components/calls/CalleePicker';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useCallState } from '@/hooks/calls/useCallState';
import { useCallTitle } from '@/hooks/calls/useCallText';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { useGroupMembers } from '@/hooks/groups/useGroupMembers';
import type { ScreenProps } from '@/navigation/routes';

export function NewGroupCallScreen({ navigation, route }: ScreenProps<'NewGroupCall'>): ReactNode {
  const { t } = useTranslation();
  const { conversationId, media } = route.params;
  const ownUserId = useOwnUserId();
  const membersQuery = useGroupMembers(conversationId);
  const { ringMembers } = useStartCall();
  const hasStarted = useCallState(
    ({ current }) => current?.call?.conversationId === conversationId && !current.endReason,
  );

  // The screen stays until the call exists, so that a refusal does not lose the selection.
  useEffect(() => {
    if (hasStarted) {
      navigation.goBack();
    }
  }, [hasStarted, navigation]);

  return (
    <Screen
      hasBottomInset={false}
      header={<Header title={t(`calls.title.${media}`)} subtitle={useCallTitle(conversationId)} />}
    >
      {membersQuery.data ? (
        <CalleePicker
          candidates={membersQuery.data.filter((member) => member.id !== ownUserId)}
          media={media}
          onSubmit={(calleeIds) => ringMembers({ conversationId, media, calleeIds })}
        />
      ) : (
        <QueryFallback query={membersQuery} />
      )}
    </Screen>
  );
}
