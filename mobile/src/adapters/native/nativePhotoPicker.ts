import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { limitLongEdge } from '@/utils/imageSize';

import type { LocalFile } from '../Files';
import { JPEG_QUALITY, type PhotoPicker } from '../PhotoPicker';

function toLocalFiles({ assets }: ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, type }) => {
    const file = new File(uri);
    return {
      uri,
      fileName: fileName ?? file.name,
      mimeType: mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
      sizeBytes: file.size,
    };
  });
}

/** The picker's copy has the photo's location metadata, and would outlast a recall of the message. */
function deletePickerCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) {
    new File(uri).delete();
  }
}

export const nativePhotoPicker: PhotoPicker = {
  // The system's picker runs outside the app, and needs no permission.
  async pickFromLibrary({ maxCount, includesVideos = false, isSquare = false }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: includesVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      allowsEditing: isSquare,
      aspect: [1, 1],
    });
    return toLocalFiles(result);
  },

  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  takePhoto: async ({ isSquare = false }) =>
    toLocalFiles(await launchCameraAsync({ mediaTypes: ['images'], allowsEditing: isSquare, aspect: [1, 1] })),

  async encodePhoto(uri, maxEdge) {
    const context = ImageManipulator.manipulate(uri);
    // The decoded image is upright, whereas the picker's dimensions can ignore the EXIF orientation.
    const original = await context.renderAsync();
    const resized = await context.resize(limitLongEdge(original, maxEdge)).renderAsync();
    try {
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      deletePickerCopy(uri);
      return { uri: saved.uri, width: saved.width, height: saved.height, sizeBytes: new File(saved.uri).size };
    } finally {
      // A decoded photo takes tens of megabytes, which the garbage collector would free too late for a batch.
      [original, resized, context].forEach((sharedObject) => sharedObject.release());
    }
  },
};
