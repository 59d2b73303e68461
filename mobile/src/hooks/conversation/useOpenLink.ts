import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AppContext';
import { useShowToast } from '@/hooks/app/useToast';

/** The returned function takes the URL of a `TextSpan`, whose scheme the parser has checked. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useShowToast();
  return (url) => {
    // Keyboards capitalise the first letter of a message, and Android matches schemes by case.
    const normalizedUrl = url.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase());
    links.openUrl(normalizedUrl).catch(() => showToast(t('messages.link.openFailed')));
  };
}
