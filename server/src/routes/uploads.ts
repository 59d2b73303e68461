import { ApiError, HTTP_STATUS_BY_ERROR_CODE, newUploadSchema } from '@tern/protocol';
import { ERRORS, Server as TusServer } from '@tus/server';
import { Router, type RequestHandler } from 'express';
import type { Logger } from 'pino';

import { parseAttachmentKey } from './parseAttachmentKey';
import { createRedisUploadLocker } from '../adapters/redisUploadLocker';
import { cancelUpload } from '../services/attachments/cancelUpload';
import { requireUnfinishedUpload } from '../services/attachments/ownUploads';
import { startUpload } from '../services/attachments/startUpload';
import { toStorageError } from '../services/attachments/storageErrors';
import type { ServiceContext } from '../services/context';

function mapTusError(logger: Logger, error: Error | { status_code: number; body: string }): ApiError {
  if (!('status_code' in error) || error.status_code >= 500) {
    return toStorageError(logger, error);
  }
  return new ApiError(
    error === ERRORS.INVALID_OFFSET ? 'upload_offset_conflict' : 'invalid_request',
    error.body.trim(),
  );
}

export function createUploadsRouter(context: ServiceContext): Router {
  const tusServer = new TusServer({
    path: '/uploads',
    datastore: context.fileStorage.uploadStore,
    locker: context.redis ? createRedisUploadLocker(context.redis.commands) : undefined,
    allowedOrigins: context.config.allowedOrigins,
    onResponseError(_request, error) {
      const { code, message } = mapTusError(context.logger, error);
      return { status_code: HTTP_STATUS_BY_ERROR_CODE[code], body: JSON.stringify({ code, message }) };
    },
  });

  const forwardToTus: RequestHandler = async (request, response) => {
    const upload = await requireUnfinishedUpload(context.database, parseAttachmentKey(request));
    // tus takes the key from the end of the URL, so no part of the client's URL may reach it.
    request.url = `/uploads/${upload.storageKey}`;
    await tusServer.handle(request, response);
  };

  const router = Router();

  router.post('/uploads', async (request, response) => {
    response.json(await startUpload(context, request.caller.userId, newUploadSchema.parse(request.body)));
  });

  router.route('/uploads/:attachmentId').head(forwardToTus).patch(forwardToTus);

  router.delete('/uploads/:attachmentId', async (request, response) => {
    await cancelUpload(context, parseAttachmentKey(request));
    response.sendStatus(204);
  });

  return router;
}
