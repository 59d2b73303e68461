import { formatProfileLink, type UserProfile } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AppContext';
import { useShowError, useShowToast } from '@/hooks/app/useToast';

interface ProfileLinkActions {
  shareLink: () => void;
  copyLink: () => void;
}

export function useProfileLinkActions({ id, numericId }: UserProfile): ProfileLinkActions {
  const { t } = useTranslation();
  const { copyText, shareText } = useAdapters();
  const showToast = useShowToast();
  const showError = useShowError();
  const link = formatProfileLink(id);
  return {
    shareLink: () => void shareText(t('contacts.qr.shareText', { numericId, link })).catch(showError),
    copyLink: () => void copyText(link).then(() => showToast(t('contacts.qr.linkCopied')), showError),
  };
}
