import { pipeline } from 'node:stream/promises';

import { idSchema } from '@tern/protocol';
import { Router } from 'express';

import { requireAttachmentAccess } from '../services/attachments/requireAttachmentAccess';
import type { ServiceContext } from '../services/context';

export function createAttachmentsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/attachments/:attachmentId', async (request, response) => {
    const attachmentId = idSchema.parse(request.params.attachmentId);
    const attachment = await requireAttachmentAccess(context.database, { userId: request.caller.userId, attachmentId });
    const content = await context.fileStorage.readFile(attachment.id);
    await pipeline(content, response.attachment(attachment.fileName).type(attachment.mimeType));
  });

  return router;
}
