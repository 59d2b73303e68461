import { useTranslation } from 'react-i18next';

import { VoiceError } from '@/services/voice/VoiceError';

import { useShowToast } from '../app/useToast';
import { useShowTransferError } from '../files/useShowTransferError';

export function useShowVoiceError(): (error: Error) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showTransferError = useShowTransferError();
  return (error) =>
    error instanceof VoiceError ? showToast(t(`files.voice.${error.reason}`)) : showTransferError(error);
}
