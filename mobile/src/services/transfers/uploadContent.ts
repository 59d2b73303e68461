import { attachmentSchema, getChunkHeaders, uploadStatusSchema, type Attachment } from '@tern/protocol';
import { clamp } from 'es-toolkit';

import type { TransferJob } from './createTransferJob';
import { sendTransferRequest } from './sendTransferRequest';
import type { SessionCore } from '../session/SessionCore';

const MIN_CHUNK_BYTES = 128 * 1024;
const MAX_CHUNK_BYTES = 8 * 1024 ** 2;
const TARGET_CHUNK_DURATION_MS = 1000;

/** Progress is known only between chunks, so a chunk is as large as the connection sends in about a second. */
function adaptChunkSize(chunkBytes: number, durationMs: number): number {
  return clamp(
    durationMs < TARGET_CHUNK_DURATION_MS ? chunkBytes * 2 : chunkBytes / 2,
    MIN_CHUNK_BYTES,
    MAX_CHUNK_BYTES,
  );
}

/** Sends the bytes of the stored file `name` that the server lacks, and returns the server's attachment. */
export async function uploadContent(
  { adapters, credentials, http }: SessionCore,
  job: TransferJob,
  { name, attachment }: { name: string; attachment: Attachment },
): Promise<Attachment> {
  const { clock, files } = adapters;
  const { id, sizeBytes } = attachment;
  const statusResponse = await job.runRequest((signal) => http.post('/uploads', attachment, { signal }));
  let { offset } = uploadStatusSchema.parse(statusResponse.data);
  let chunkBytes = MIN_CHUNK_BYTES;

  async function sendChunk(signal: AbortSignal): Promise<void> {
    const startedAt = clock.now();
    const body = await files.readBytes(name, offset, Math.min(chunkBytes, sizeBytes - offset));
    if (body.length === 0) {
      throw new Error(`File ${name} ends at offset ${offset}, but sizeBytes is ${sizeBytes}`);
    }
    const headers = getChunkHeaders(offset);
    await sendTransferRequest(credentials, { method: 'PATCH', path: `/uploads/${id}`, headers, body, signal });
    offset += body.length;
    chunkBytes = adaptChunkSize(chunkBytes, clock.now() - startedAt);
  }

  job.reportProgress(offset, sizeBytes);
  while (offset < sizeBytes) {
    await job.runRequest(sendChunk);
    job.reportProgress(offset, sizeBytes);
  }
  const response = await job.runRequest((signal) => http.post('/attachments', { attachmentId: id }, { signal }));
  return attachmentSchema.parse(response.data);
}
