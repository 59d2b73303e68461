import type { Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { computePhotoLayout } from '@/utils/photoLayout';

interface PhotoGridProps {
  photos: Attachment[];
  maxWidth: number;
  className?: string;
  style?: ViewStyle;
  onPhotoPress: (index: number) => void;
  /** Draws a control in the middle of a photo. */
  renderOverlay?: (photo: Attachment) => ReactNode;
}

export function PhotoGrid({
  photos,
  maxWidth,
  className = '',
  style,
  onPhotoPress,
  renderOverlay,
}: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, frames } = computePhotoLayout(photos, maxWidth);
  const total = photos.length;
  return (
    <View className={`overflow-hidden ${className}`} style={[{ width, height }, style]}>
      {photos.map((photo, index) => (
        <View key={index} className="absolute items-center justify-center" style={frames[index]}>
          <Pressable
            role="button"
            aria-label={total === 1 ? t('photos.photo') : t('photos.photoPosition', { position: index + 1, total })}
            onPress={() => onPhotoPress(index)}
            className="absolute inset-0 bg-border active:opacity-80"
          >
            <AttachmentImage attachment={photo} />
          </Pressable>
          {renderOverlay?.(photo)}
        </View>
      ))}
    </View>
  );
}
