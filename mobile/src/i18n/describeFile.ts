import type { Attachment } from '@tern/protocol';
import type { TFunction } from 'i18next';

import type { Transfer } from '@/stores/fileStore';
import { getFileExtension } from '@/utils/fileNames';

import { formatFileSize } from './formatFileSize';
import { formatDuration } from './timeFormatter';

/** Returns a text such as "PDF · 2.4 MB". */
export function describeFile(
  t: TFunction,
  { fileName, sizeBytes }: Pick<Attachment, 'fileName' | 'sizeBytes'>,
): string {
  const size = formatFileSize(t, sizeBytes);
  const type = getFileExtension(fileName).toUpperCase();
  return type ? t('files.typeAndSize', { type, size }) : size;
}

/** Returns a text such as "1.2 MB of 2.4 MB". */
export function describeProgress(t: TFunction, { status, transferredBytes, totalBytes }: Transfer): string {
  return status === 'waiting'
    ? t('files.waiting')
    : t('files.progress', { transferred: formatFileSize(t, transferredBytes), total: formatFileSize(t, totalBytes) });
}

/** Formats a duration or playback position, such as "0:14". */
export function formatMediaTime(milliseconds: number): string {
  return formatDuration(Math.floor(milliseconds / 1000));
}

/** Returns a text such as "0:42 · 12 MB". */
export function describeVideo(t: TFunction, { durationMs, sizeBytes }: Attachment): string {
  const size = formatFileSize(t, sizeBytes);
  return durationMs ? t('files.durationAndSize', { duration: formatMediaTime(durationMs), size }) : size;
}
