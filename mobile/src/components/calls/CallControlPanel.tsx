import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCalls } from '@/hooks/calls/useCallState';
import { useShowCallError } from '@/hooks/calls/useStartCall';
import type { CurrentCall } from '@/stores/callStore';

import { CallControl } from './CallControl';

interface CallControlPanelProps {
  current: CurrentCall;
  /** Sets the background. */
  className?: string;
}

export function CallControlPanel({ current, className = '' }: CallControlPanelProps): ReactNode {
  const { t } = useTranslation();
  const calls = useCalls();
  const showError = useShowCallError();
  const { hasCamera, isCameraOn, isMuted, isSpeakerOn } = current;
  return (
    <View className="w-full max-w-form self-center px-2.5">
      <View className={`flex-row rounded-[28px] px-1.5 pb-3 pt-4 ${className}`}>
        <CallControl icon="mic-off" label={t('calls.mute')} isOn={isMuted} onPress={() => calls.setMuted(!isMuted)} />
        <CallControl
          icon="volume-up"
          label={t('calls.speaker')}
          isOn={isSpeakerOn}
          onPress={() => calls.setSpeakerOn(!isSpeakerOn)}
        />
        {hasCamera && (
          <>
            <CallControl
              icon={isCameraOn ? 'videocam' : 'videocam-off'}
              label={t('calls.camera')}
              isOn={isCameraOn}
              onPress={() => calls.setCameraOn(!isCameraOn)}
            />
            <CallControl
              icon="flip-camera-ios"
              label={t('calls.flip')}
              isDisabled={!isCameraOn || !current.localStream}
              onPress={() => void calls.flipCamera().catch(showError)}
            />
          </>
        )}
        <CallControl icon="call-end" label={t('calls.end')} variant="end" onPress={calls.hangUp} />
      </View>
    </View>
  );
}
