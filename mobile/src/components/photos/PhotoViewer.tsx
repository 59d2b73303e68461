import type { Attachment } from '@tern/protocol';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { GalleryDeniedDialog } from '@/components/media/GalleryDeniedDialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { Spinner } from '@/components/ui/Spinner';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useFileActions } from '@/hooks/files/useFileActions';
import { useFileControl } from '@/hooks/files/useFileControl';
import { usePhotoPager } from '@/hooks/photos/usePhotoPager';
import { getTextDirection } from '@/utils/text';

import { PhotoFooter, PhotoHeader } from './PhotoBars';
import { PhotoPager } from './PhotoPager';
import { ThumbnailStrip } from './ThumbnailStrip';

interface PhotoViewerProps {
  photos: Attachment[];
  index: number;
  /** Defaults to the photo's position. */
  title?: string;
  subtitle?: string;
  caption?: string;
  /** Follow Save and Share. */
  extraActions?: MenuItem[];
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

function ActionButton({ icon, label, onPress }: MenuItem): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-1 items-center gap-1 px-1 py-2.5 active:opacity-60"
    >
      <Icon name={icon} color="white" />
      <Text
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        variant="caption"
        color="white"
        numberOfLines={2}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Shows that the full-size photo is still loading, or offers to load it again. */
function DownloadStatus({ photo }: { photo: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { activeTransfer, hasDownloadFailed, handlePress } = useFileControl(photo);
  if (hasDownloadFailed) {
    return <IconButton icon="sync-problem" color="white" label={t('files.downloadFailed')} onPress={handlePress} />;
  }
  return activeTransfer && <Spinner color="white" className="px-2" />;
}

export function PhotoViewer({
  photos,
  index,
  title,
  subtitle,
  caption,
  extraActions = [],
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { saveToGallery, shareFile, isGalleryDenied, closeGalleryDenied } = useFileActions();
  const pager = usePhotoPager({ photos, index, onIndexChange, onDismiss: onClose });
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  useEffect(() => Keyboard.dismiss(), []);
  const photo = photos[index];
  if (!photo) {
    return null;
  }

  const positionText =
    photos.length > 1 ? t('photos.position', { position: index + 1, total: photos.length }) : t('photos.photo');
  const actions: MenuItem[] = [
    { icon: 'file-download', label: t('files.save'), onPress: () => saveToGallery(photo) },
    { icon: 'share', label: t('files.share'), onPress: () => shareFile(photo) },
    ...extraActions,
  ];
  return (
    <View testID="photo-viewer" className="flex-1 justify-between" onAccessibilityEscape={onClose}>
      <PhotoPager
        pager={pager}
        renderPage={(pageIndex) => (
          <AttachmentImage attachment={photos[pageIndex] ?? photo} variant="full" contentFit="contain" />
        )}
        onTap={() => setAreBarsVisible(!areBarsVisible)}
      />
      {areBarsVisible ? (
        <>
          <PhotoHeader title={title ?? positionText} subtitle={subtitle} onClose={onClose}>
            <DownloadStatus photo={photo} />
            <IconButton icon="zoom-in" color="white" label={t('photos.zoom')} onPress={pager.zoom.toggleZoom} />
          </PhotoHeader>
          <PhotoFooter>
            {caption && (
              <ScrollView className="mt-3 max-h-24 px-4">
                <Text
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  color="white"
                  writingDirection={getTextDirection(caption)}
                >
                  {caption}
                </Text>
              </ScrollView>
            )}
            <ThumbnailStrip
              pager={pager}
              renderThumbnail={(pageIndex) => <AttachmentImage attachment={photos[pageIndex] ?? photo} />}
            />
            <View className="flex-row">
              {actions.map((action) => (
                <ActionButton key={action.label} {...action} />
              ))}
            </View>
          </PhotoFooter>
        </>
      ) : (
        <StatusBar hidden />
      )}
      {isGalleryDenied && <GalleryDeniedDialog onClose={closeGalleryDenied} />}
    </View>
  );
}
