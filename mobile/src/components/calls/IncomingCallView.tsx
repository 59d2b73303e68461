import type { Call } from '@tern/protocol';
import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useCalls } from '@/hooks/calls/useCallState';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { MEDIA_ICONS } from '@/i18n/describeCallRecord';

import { CallControl } from './CallControl';
import { CallPortrait } from './CallPortrait';
import { CallPrompt } from './CallPrompt';

export function IncomingCallView({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { declineCall } = useCalls();
  const { joinCall } = useStartCall();
  const getUserName = useGetUserName();
  const { id, conversationId, caller, isGroup, media } = call;
  // The screens underneath must not navigate while they are covered.
  useBackButton(noop);

  return (
    <CallPrompt
      controls={
        <>
          <CallControl
            isLarge
            icon="call-end"
            label={t('calls.decline')}
            variant="end"
            onPress={() => declineCall(id)}
          />
          <CallControl
            isLarge
            icon={MEDIA_ICONS[media]}
            label={t('calls.accept')}
            variant="accept"
            onPress={() => joinCall(call)}
          />
        </>
      }
    >
      <CallPortrait conversationId={conversationId} fallbackUser={caller}>
        <Text role="alert" color="white" className="text-center opacity-80">
          {isGroup ? t(`calls.incomingFrom.${media}`, { name: getUserName(caller) }) : t(`calls.incoming.${media}`)}
        </Text>
      </CallPortrait>
    </CallPrompt>
  );
}
