import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/Menu';
import { useSession } from '@/context/SessionContext';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { useMessageTranslation } from './useMessageTranslation';
import { useTranslationToasts } from './useTranslationToasts';

export function useTranslationMenuItems({ message }: MessageItem): MenuItem[] {
  const { t } = useTranslation();
  const { translations } = useSession();
  const { targetLanguage, translation } = useMessageTranslation(message);
  const { onSuccess, onError } = useTranslationToasts();

  if (!targetLanguage) {
    return [];
  }
  if (translation) {
    return [
      {
        icon: 'translate',
        label: t('translation.hide'),
        onPress: () => translations.hideTranslation(message, translation),
      },
    ];
  }
  return [
    {
      icon: 'translate',
      label: t('translation.translate'),
      onPress: () => void translations.showTranslation(message, targetLanguage).then(onSuccess, onError),
    },
  ];
}
