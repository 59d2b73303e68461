import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelTile, type AttachmentTileProps } from '@/components/composer/PanelTile';
import { useSendDocuments } from '@/hooks/files/useSendDocuments';

export function DocumentTile({ conversation, closePanel }: AttachmentTileProps): ReactNode {
  const { t } = useTranslation();
  const sendDocuments = useSendDocuments(conversation.id, closePanel);
  return <PanelTile icon="description" color="tile-indigo" label={t('files.document')} onPress={sendDocuments} />;
}
