import { CALL_MEDIA } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelTile, type AttachmentTileProps } from '@/components/composer/PanelTile';
import { useCanCall, useStartCall } from '@/hooks/calls/useStartCall';
import { MEDIA_ICONS } from '@/i18n/describeCallRecord';

const TILE_COLORS = { voice: 'tile-green', video: 'tile-teal' } as const;

export function CallPanelTiles({ conversation, closePanel }: AttachmentTileProps): ReactNode {
  const { t } = useTranslation();
  const { startCall } = useStartCall();
  if (!useCanCall(conversation)) {
    return null;
  }
  return CALL_MEDIA.map((media) => (
    <PanelTile
      key={media}
      icon={MEDIA_ICONS[media]}
      color={TILE_COLORS[media]}
      label={t(`calls.title.${media}`)}
      onPress={() => {
        closePanel();
        startCall({ conversationId: conversation.id }, media);
      }}
    />
  ));
}
