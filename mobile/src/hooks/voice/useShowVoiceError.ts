import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/hooks/app/useToast';
import { useShowTransferError } from '@/hooks/files/useShowTransferError';
import { VoiceError } from '@/services/voice/VoiceError';

export function useShowVoiceError(): (error: Error) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showTransferError = useShowTransferError();
  return (error) =>
    error instanceof VoiceError ? showToast(t(`files.voice.${error.reason}`)) : showTransferError(error);
}
