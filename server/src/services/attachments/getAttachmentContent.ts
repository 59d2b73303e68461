import type { Readable } from 'node:stream';

import { ApiError, type AttachmentVariant } from '@tern/protocol';

import { requireAttachmentAccess, type AttachmentKey } from './requireAttachmentAccess';
import { awaitStorage } from './storageErrors';
import { getPhotoKey } from './storageKeys';
import type { ByteRange } from '../../adapters/fileStorage';
import type { ServiceContext } from '../context';

export interface DownloadableFile {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  readRange: (range: ByteRange) => Promise<Readable>;
}

export async function getAttachmentContent(
  { database, fileStorage, logger }: ServiceContext,
  key: AttachmentKey,
  variant: AttachmentVariant,
): Promise<DownloadableFile> {
  const attachment = await requireAttachmentAccess(database, key, 'read');
  const sizeBytes = variant === 'full' ? attachment.sizeBytes : attachment.thumbnailSizeBytes;
  if (sizeBytes === null) {
    throw new ApiError('not_found', `attachmentId ${attachment.id} has no thumbnail`);
  }

  const contentKey = attachment.kind === 'photo' ? getPhotoKey(attachment.storageKey, variant) : attachment.storageKey;
  return {
    fileName: attachment.fileName,
    mimeType: attachment.mimeType,
    sizeBytes,
    readRange: (range) => awaitStorage(logger, fileStorage.readRange(contentKey, range)),
  };
}
