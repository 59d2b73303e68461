import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackButton } from '@/hooks/app/useBackButton';
import { useCalls, useIsEndedCallClosing } from '@/hooks/calls/useCallState';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { MEDIA_ICONS } from '@/i18n/describeCallRecord';
import type { CurrentCall } from '@/stores/callStore';

import { CallControl } from './CallControl';
import { CallPortrait } from './CallPortrait';
import { CallPrompt } from './CallPrompt';
import { CallStatusText } from './CallStatusText';

export function EndedCallView({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const { closeEndedCall } = useCalls();
  const { repeatCall } = useStartCall();
  const isClosing = useIsEndedCallClosing();
  useBackButton(closeEndedCall);

  return (
    <CallPrompt
      controls={
        <>
          <CallControl isLarge icon="close" label={t('common.close')} onPress={closeEndedCall} />
          {!isClosing && (
            <CallControl
              isLarge
              icon={MEDIA_ICONS[current.media]}
              label={t('calls.callAgain')}
              variant="accept"
              onPress={() => repeatCall(current)}
            />
          )}
        </>
      }
    >
      <CallPortrait conversationId={current.conversationId} hasRings={false}>
        <CallStatusText className="opacity-80" />
      </CallPortrait>
    </CallPrompt>
  );
}
