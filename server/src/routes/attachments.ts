import { pipeline } from 'node:stream/promises';

import { ApiError, attachmentReferenceSchema } from '@tern/protocol';
import { limitAsync } from 'es-toolkit/promise';
import { Router, type Request, type Response } from 'express';

import { parseAttachmentKey } from './parseAttachmentKey';
import { createUploadsRouter } from './uploads';
import { finalizeUpload } from '../services/attachments/finalizeUpload';
import { getAttachmentContent, type DownloadableFile } from '../services/attachments/getAttachmentContent';
import type { ServiceContext } from '../services/context';

const UNSATISFIABLE_RANGE = -1;
// Finalising a photo holds its upload, of up to PHOTO_MAX_BYTES, in memory.
export const MAX_CONCURRENT_FINALIZATIONS = 8;

/** Sends the one requested range, or the whole file for a request with no range or with several. */
async function sendContent(request: Request, response: Response, content: DownloadableFile): Promise<void> {
  const { fileName, mimeType, sizeBytes } = content;
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `Range must start below the size of ${sizeBytes} bytes`);
  }

  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  const stream = await content.readRange({ start, end });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
  }
  response.attachment(fileName).set({
    'Content-Type': mimeType,
    'Content-Length': String(end - start + 1),
    'Accept-Ranges': 'bytes',
    'Access-Control-Expose-Headers': 'Content-Range',
  });
  await pipeline(stream, response);
}

export function createAttachmentsRouter(context: ServiceContext): Router {
  const finalizeUploadWithLimit = limitAsync(finalizeUpload, MAX_CONCURRENT_FINALIZATIONS);
  const router = Router();
  router.use(createUploadsRouter(context));

  router.post('/attachments', async (request, response) => {
    const { attachmentId } = attachmentReferenceSchema.parse(request.body);
    response.json(await finalizeUploadWithLimit(context, { userId: request.caller.userId, attachmentId }));
  });

  router.get('/attachments/:attachmentId', async (request, response) => {
    await sendContent(request, response, await getAttachmentContent(context, parseAttachmentKey(request), 'full'));
  });

  router.get('/attachments/:attachmentId/thumbnail', async (request, response) => {
    await sendContent(request, response, await getAttachmentContent(context, parseAttachmentKey(request), 'thumbnail'));
  });

  return router;
}
