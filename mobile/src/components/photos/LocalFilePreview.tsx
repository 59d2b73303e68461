import { isVideo } from '@tern/protocol';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '@/adapters/Files';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatFileSize } from '@/i18n/formatFileSize';

/** Fills its parent with a picked photo, or with the name and size of a picked video. */
export function LocalFilePreview({ file, isThumbnail = false }: { file: LocalFile; isThumbnail?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isVideo(file)) {
    const contentFit = isThumbnail ? 'cover' : 'contain';
    return (
      <Image
        source={file.uri}
        cachePolicy="none"
        contentFit={contentFit}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (isThumbnail) {
    return (
      <View className="flex-1 items-center justify-center">
        <Icon name="movie" color="white" />
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-center px-10">
      <FileTypeTile file={file} size={88} />
      <Text weight="medium" color="white" numberOfLines={2} className="mt-4 text-center">
        {file.fileName}
      </Text>
      <Text variant="preview" color="white" className="opacity-80">
        {formatFileSize(t, file.sizeBytes)}
      </Text>
    </View>
  );
}
