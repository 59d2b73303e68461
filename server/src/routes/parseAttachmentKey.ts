import { idSchema } from '@tern/protocol';
import type { Request } from 'express';

import type { AttachmentKey } from '../services/attachments/requireAttachmentAccess';

export function parseAttachmentKey(request: Request): AttachmentKey {
  return { userId: request.caller.userId, attachmentId: idSchema.parse(request.params.attachmentId) };
}
