import { hasErrorCode } from '@tern/protocol';

import type { StoredFile } from '@/database/storedFiles';
import { throwLocalStorageError } from '@/utils/LocalStorageError';

import type { TransferJob } from './createTransferJob';
import { sendTransferRequest, throwNetworkError } from './sendTransferRequest';
import { NetworkError } from '../api/NetworkError';
import type { SessionCore } from '../session/SessionCore';

// Expo's response stream has no backpressure, so the size of a range bounds the memory that a download takes.
const RANGE_BYTES = 16 * 1024 ** 2;

/** Appends the bytes that the stored file lacks, and returns its final size. */
export async function downloadContent(
  { adapters: { files }, credentials }: SessionCore,
  job: TransferJob,
  { path, name }: Pick<StoredFile, 'path' | 'name'>,
): Promise<number> {
  let offset = files.getFileSize(name);
  let totalBytes = Infinity;

  async function appendRange(signal: AbortSignal): Promise<void> {
    const headers = { Range: `bytes=${offset}-${offset + RANGE_BYTES - 1}` };
    const response = await sendTransferRequest(credentials, { method: 'GET', path, headers, signal });
    const contentRange = response.headers.get('Content-Range');
    // A captive portal answers with its own page, which must not become part of the file.
    if (!response.body || !contentRange?.startsWith(`bytes ${offset}-`)) {
      throw new NetworkError(`Expected a range from offset ${offset}, but Content-Range is ${contentRange}`);
    }
    totalBytes = Number(contentRange.split('/')[1]);

    const reader = response.body.getReader();
    for (;;) {
      const { done, value } = await reader.read().catch(throwNetworkError);
      if (done) {
        return;
      }
      job.assertActive();
      await files.appendBytes(name, value).catch(throwLocalStorageError);
      offset += value.length;
      job.reportProgress(offset, totalBytes);
    }
  }

  try {
    while (offset < totalBytes) {
      await job.runRequest(appendRange);
    }
  } catch (error) {
    // The app exited after writing the last byte, and before recording that.
    if (!hasErrorCode(error, 'range_not_satisfiable')) {
      throw error;
    }
  }
  return offset;
}
