import { buffer } from 'node:stream/consumers';

import { encodePhoto } from './encodePhoto';
import { awaitStorage } from './storageErrors';
import { getPhotoKey } from './storageKeys';
import type { AttachmentRow } from '../../database/schema/attachments';
import type { ServiceContext } from '../context';

/** Stores the full-size copy and the thumbnail of an uploaded photo, and returns the columns that describe them. */
export async function storePhotoCopies(
  { fileStorage, logger }: ServiceContext,
  { storageKey, sizeBytes, fileName }: AttachmentRow,
): Promise<Partial<AttachmentRow>> {
  const range = { start: 0, end: sizeBytes - 1 };
  const original = await awaitStorage(logger, fileStorage.readRange(storageKey, range).then(buffer));
  const { full, thumbnail, ...description } = await encodePhoto(original);
  await awaitStorage(logger, fileStorage.writeFile(getPhotoKey(storageKey, 'full'), full));
  await awaitStorage(logger, fileStorage.writeFile(getPhotoKey(storageKey, 'thumbnail'), thumbnail));
  return {
    ...description,
    fileName: fileName.replace(/\.\w{3,4}$/, '.jpg'),
    mimeType: 'image/jpeg',
    sizeBytes: full.length,
    thumbnailSizeBytes: thumbnail.length,
  };
}
