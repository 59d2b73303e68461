import { useMutation } from '@tanstack/react-query';
import { CODE_RESEND_INTERVAL_SECONDS } from '@tern/protocol';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/context/AppContext';
import { useNow } from '@/hooks/app/useTime';
import { useShowError, useShowToast } from '@/hooks/app/useToast';

interface CodeResend {
  remainingSeconds: number;
  resendCode: () => void;
}

export function useCodeResend(address: string): CodeResend {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const showToast = useShowToast();
  const now = useNow(1000);
  const resend = useMutation({
    mutationFn: () => auth.requestCode(address),
    onSuccess: () => showToast(t('auth.code.resent')),
    onError: useShowError(),
  });
  return {
    remainingSeconds: clamp(Math.ceil((auth.getResendTime(address) - now) / 1000), 0, CODE_RESEND_INTERVAL_SECONDS),
    resendCode: () => resend.mutate(),
  };
}
