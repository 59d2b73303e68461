import type { LocalFile } from '@/adapters/Files';
import { JPEG_QUALITY, type PhotoPicker } from '@/adapters/PhotoPicker';
import { limitLongEdge } from '@/utils/imageSize';

import { chooseBrowserFiles } from './chooseBrowserFiles';

function toLocalFiles(files: File[]): LocalFile[] {
  return files.map((file) => ({
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  }));
}

/** The file chooser stands in for both the library and the camera. It does not crop. */
export const browserPhotoPicker: PhotoPicker = {
  pickFromLibrary: ({ maxCount, includesVideos }) =>
    chooseBrowserFiles({ accept: includesVideos ? 'image/*,video/*' : 'image/*', multiple: maxCount > 1 }).then(
      toLocalFiles,
    ),
  requestCameraPermission: async () => (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  takePhoto: () => chooseBrowserFiles({ accept: 'image/*', capture: 'environment' }).then(toLocalFiles),
  async encodePhoto(uri, maxEdge) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = limitLongEdge(bitmap, maxEdge);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size, width, height };
  },
};
