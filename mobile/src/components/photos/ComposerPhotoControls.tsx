import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelTile, type AttachmentTileProps } from '@/components/composer/PanelTile';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useChatPhotoPicker } from '@/hooks/photos/useChatPhotoPicker';

import { CameraDeniedDialog } from './CameraDeniedDialog';

/** Re-encoding nine photos takes a few seconds. */
function PickingIndicator({ className }: { className: string }): ReactNode {
  return (
    <View className={`items-center justify-center ${className}`}>
      <Spinner />
    </View>
  );
}

export function PhotoButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const { pickPhotos, isPicking } = useChatPhotoPicker(conversationId);
  if (isPicking) {
    return <PickingIndicator className="size-11" />;
  }
  return <IconButton icon="image" size={26} label={t('photos.sendPhotos')} onPress={() => pickPhotos('library')} />;
}

export function PhotoTiles({ conversation, closePanel }: AttachmentTileProps): ReactNode {
  const { t } = useTranslation();
  const picker = useChatPhotoPicker(conversation.id, closePanel);
  return (
    <>
      <PanelTile
        icon="image"
        color="tile-blue"
        label={t('photos.photos')}
        onPress={() => picker.pickPhotos('library')}
      />
      <PanelTile
        icon="photo-camera"
        color="tile-rose"
        label={t('photos.camera')}
        onPress={() => picker.pickPhotos('camera')}
      />
      {picker.isPicking && <PickingIndicator className="absolute inset-0 z-10 bg-surface/80" />}
      <CameraDeniedDialog picker={picker} />
    </>
  );
}
