import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PermissionDialog } from '@/components/ui/PermissionDialog';
import { useHoldToRecord } from '@/hooks/voice/useHoldToRecord';
import { useVoiceState } from '@/hooks/voice/useVoiceState';

import { RecordingBar } from './RecordingBar';
import { RecordingHandle } from './RecordingHandle';
import { VoiceDraftBar } from './VoiceDraftBar';

/** The last child of the composer's bar, which it covers while there is a recording or a draft. */
export function RecordButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const draft = useVoiceState((state) => state.drafts[conversationId]);
  const recorder = useHoldToRecord(conversationId);
  if (draft) {
    return <VoiceDraftBar conversationId={conversationId} draft={draft} />;
  }
  return (
    <>
      {recorder.isRecording && <RecordingBar isCancelling={recorder.isCancelling} />}
      <View
        accessible
        role="button"
        aria-label={t(recorder.isRecording ? 'files.voice.stop' : 'files.voice.record')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={recorder.toggleRecording}
        onAccessibilityTap={recorder.toggleRecording}
        {...recorder.responderHandlers}
        className="size-11 select-none items-center justify-center"
      >
        <Icon name="mic" size={26} />
      </View>
      {recorder.isRecording && <RecordingHandle isCancelling={recorder.isCancelling} />}
      {recorder.isMicrophoneDenied && (
        <PermissionDialog
          title={t('files.voice.microphoneDeniedTitle')}
          description={t('files.voice.microphoneDenied')}
          onClose={recorder.closeMicrophoneDenied}
        />
      )}
    </>
  );
}
