import type { Attachment } from '@tern/protocol';

import type { AttachmentRow } from '../../database/schema/attachments';

export function serializeAttachment(attachment: AttachmentRow): Attachment {
  return {
    id: attachment.id,
    kind: attachment.kind,
    fileName: attachment.fileName,
    mimeType: attachment.mimeType,
    sizeBytes: attachment.sizeBytes,
    width: attachment.width ?? undefined,
    height: attachment.height ?? undefined,
    placeholder: attachment.placeholder ?? undefined,
    durationMs: attachment.durationMs ?? undefined,
    waveform: attachment.waveform ?? undefined,
  };
}
