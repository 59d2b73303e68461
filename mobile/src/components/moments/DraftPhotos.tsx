import { MOMENT_MAX_PHOTO_COUNT, type Attachment } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { CameraDeniedDialog } from '@/components/photos/CameraDeniedDialog';
import { Icon } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { Spinner } from '@/components/ui/Spinner';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import type { PhotoPickerControl } from '@/hooks/photos/usePhotoPicker';

interface DraftPhotosProps {
  photos: Attachment[];
  picker: PhotoPickerControl;
  isEditable: boolean;
  onRemove: (photoId: string) => void;
}

function Cell({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="w-1/3 max-w-36 p-[3px]">
      <View className="aspect-square justify-center overflow-hidden rounded-xl bg-input-background">{children}</View>
    </View>
  );
}

function AddButton({ icon, label, onPress }: MenuItem): ReactNode {
  return (
    <Cell>
      <Pressable
        role="button"

        onPress={onPress}
        className="flex-1 items-center justify-center gap-1 active:opacity-60"
      >
        <Icon name={icon} size={28} />
        <Text
          variant="caption"
          color="text-secondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          className="px-1 text-center"
        >
          {label}
        </Text>
      </Pressable>
    </Cell>
  );
}

export function DraftPhotos({ photos, picker, isEditable, onRemove }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation();
  const canAdd = isEditable && !picker.isPicking && photos.length < MOMENT_MAX_PHOTO_COUNT;
  const countText = t('photos.position', { position: photos.length, total: MOMENT_MAX_PHOTO_COUNT });
  return (
    <View className="flex-row flex-wrap p-[13px]">
      {photos.map((photo) => (
        <Cell key={photo.id}>
          <AttachmentImage attachment={photo} />
          {isEditable && (
            <Pressable
              role="button"
              aria-label={t('photos.removePhoto')}
              onPress={() => onRemove(photo.id)}
              className="absolute end-0 top-0 size-11 items-end p-1.5 active:opacity-60"
            >
              <View className="size-6 items-center justify-center rounded-full bg-black/55">
                <Icon name="close" size={16} color="white" />
              </View>
            </Pressable>
          )}
        </Cell>
      ))}
      {picker.isPicking && (
        <Cell>
          <Spinner />
        </Cell>
      )}
      {canAdd && (
        <AddButton
          icon="add-photo-alternate"
          label={t('photos.addPhotos')}

          onPress={() => picker.pickPhotos('library')}
        />
      )}
      {canAdd && photos.length === 0 && (
        <AddButton
          icon="photo-camera"
          label={t('photos.takePhoto')}

          onPress={() => picker.pickPhotos('camera')}
        />
      )}
      {photos.length > 0 && (
        <Text variant="caption" color="text-secondary" className="w-full px-1 pt-1">
          {countText}
        </Text>
      )}
      <CameraDeniedDialog picker={picker} />
    </View>
  );
}
