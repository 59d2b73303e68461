import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelTile, type AttachmentTileProps } from '@/components/composer/PanelTile';
import { useShowToast } from '@/hooks/app/useToast';
import { useConversationSettings } from '@/hooks/chats/useConversationSettings';
import { useTargetLanguage } from '@/hooks/translation/useTargetLanguage';

export function AutoTranslateTile({ conversation, closePanel }: AttachmentTileProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { updateSettings } = useConversationSettings(conversation);
  const { autoTranslates, type } = conversation;

  function toggleAutoTranslate(): void {
    closePanel();
    updateSettings({ autoTranslates: !autoTranslates });
    showToast(t(autoTranslates ? 'translation.autoTranslateOff' : 'translation.autoTranslateOn'));
  }

  if (useTargetLanguage() === undefined || type === 'self') {
    return null;
  }
  return (
    <PanelTile
      icon="translate"
      color="tile-amber"
      label={t(autoTranslates ? 'translation.stopAutoTranslate' : 'translation.autoTranslate')}
      onPress={toggleAutoTranslate}
    />
  );
}
