import { z } from 'zod';

import { ATTACHMENT_KINDS, attachmentSchema } from './attachments';
import { MESSAGE_MAX_LENGTH } from './limits';
import { contentDetailsSchema } from './messageContent';
import { idSchema } from './primitives';
import { createTextSchema } from './text';

/** Photos that were sent together share an `albumId`. */
export const attachmentDetailsSchema = z.object({ attachment: attachmentSchema, albumId: idSchema.optional() });

/** `body` is the caption. Of `details.attachment` the server uses only the id. */
export const attachmentContentSchema = z.object({
  kind: z.enum(ATTACHMENT_KINDS),
  body: createTextSchema(MESSAGE_MAX_LENGTH).min(1).optional(),
  details: contentDetailsSchema.extend(attachmentDetailsSchema.shape),
});
export type AttachmentContent = z.infer<typeof attachmentContentSchema>;

export function isAttachmentContent(content: { kind: string }): content is AttachmentContent {
  return ATTACHMENT_KINDS.some((kind) => kind === content.kind);
}
