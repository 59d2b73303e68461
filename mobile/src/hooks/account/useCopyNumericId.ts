import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AppContext';
import { useShowError, useShowToast } from '@/hooks/app/useToast';

export function useCopyNumericId(): (numericId: number) => void {
  const { t } = useTranslation();
  const { copyText } = useAdapters();
  const showToast = useShowToast();
  const showError = useShowError();
  return (numericId) => {
    copyText(String(numericId)).then(() => showToast(t('me.idCopied')), showError);
  };
}
