import type { Attachment, AttachmentVariant } from '@tern/protocol';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useImageUri } from '@/hooks/files/useImageUri';

const PLACEHOLDER_BLUR_RADIUS = 2;

interface AttachmentImageProps {
  attachment: Pick<Attachment, 'id' | 'placeholder'>;
  variant?: AttachmentVariant;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with a photo: the placeholder at once, then the best copy on the phone. */
export function AttachmentImage({
  attachment,
  variant = 'thumbnail',
  contentFit = 'cover',
}: AttachmentImageProps): ReactNode {
  const uri = useImageUri(attachment.id, variant);
  return (
    <Image
      source={uri ?? attachment.placeholder}
      blurRadius={uri ? 0 : PLACEHOLDER_BLUR_RADIUS}
      recyclingKey={attachment.id}
      // A copy in expo-image's disk cache would outlive a recall.
      cachePolicy="memory"
      contentFit={contentFit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
