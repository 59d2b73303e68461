import { isVideo } from '@tern/protocol';

import type { LocalFile } from '@/adapters/Files';
import type { PhotoPicker } from '@/adapters/PhotoPicker';

interface EncodingResult {
  files: LocalFile[];
  /** The number of photos that could not be decoded, and are missing from `files`. */
  unreadableCount: number;
}

/** Re-encodes each photo as a JPEG without metadata, one at a time to bound memory. Videos stay as they are. */
export async function encodePickedFiles(
  photoPicker: PhotoPicker,
  pickedFiles: LocalFile[],
  maxEdge: number,
): Promise<EncodingResult> {
  async function encodePhoto({ uri, fileName }: LocalFile): Promise<LocalFile> {
    const photo = await photoPicker.encodePhoto(uri, maxEdge);
    return { ...photo, fileName: `${fileName.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
  }

  const result: EncodingResult = { files: [], unreadableCount: 0 };
  for (const file of pickedFiles) {
    try {
      result.files.push(isVideo(file) ? file : await encodePhoto(file));
    } catch {
      result.unreadableCount += 1;
    }
  }
  return result;
}
