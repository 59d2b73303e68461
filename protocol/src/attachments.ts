import { z } from 'zod';

import { ApiError } from './errors';
import { idSchema } from './primitives';
import { createNameSchema } from './text';

export const FILE_MAX_BYTES = 1024 ** 3;
export const FILE_NAME_MAX_LENGTH = 255;
export const DEFAULT_MIME_TYPE = 'application/octet-stream';

export const PHOTO_MAX_BYTES = 30 * 1024 ** 2;
export const PHOTO_MAX_PIXELS = 50_000_000;
export const PHOTO_MAX_EDGE = 2560;
export const PLACEHOLDER_MAX_LENGTH = 20_000;

export const VOICE_MAX_BYTES = 10 * 1024 ** 2;
export const VOICE_MIN_DURATION_MS = 1000;
export const VOICE_MAX_DURATION_MS = 60_000;
export const WAVEFORM_BAR_COUNT = 32;
export const WAVEFORM_MAX_LEVEL = 100;

/** The server re-encodes a `photo`. The other kinds are stored byte for byte, and a video is a `file`. */
export const ATTACHMENT_KINDS = ['photo', 'voice', 'file'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

const MAX_BYTES_BY_KIND: Record<AttachmentKind, number> = {
  photo: PHOTO_MAX_BYTES,
  voice: VOICE_MAX_BYTES,
  file: FILE_MAX_BYTES,
};

/** Only a photo has a thumbnail. */
export type AttachmentVariant = 'full' | 'thumbnail';

/** Never changes once it is uploaded. The uploading device chooses the id, so it can show the file at once. */
export const attachmentSchema = z.object({
  id: idSchema,
  kind: z.enum(ATTACHMENT_KINDS),
  fileName: createNameSchema(FILE_NAME_MAX_LENGTH).min(1),
  mimeType: z
    .string()
    .overwrite((mimeType) => mimeType.replace(/;.*/, ''))
    .trim()
    .toLowerCase()
    .regex(/^[\w.+-]{1,100}\/[\w.+-]{1,100}$/)
    .catch(DEFAULT_MIME_TYPE),
  sizeBytes: z.int().nonnegative(),
  // Pickers report 0 or a fraction for what they do not know, which must not stop the file from being sent.
  width: z.int32().positive().optional().catch(undefined),
  height: z.int32().positive().optional().catch(undefined),
  durationMs: z.int32().positive().optional().catch(undefined),
  /** A tiny copy of a photo, or of a video's first frame. It is a data URI, so showing it makes no request. */
  placeholder: z
    .string()
    .max(PLACEHOLDER_MAX_LENGTH)
    .regex(/^data:image\/(jpeg|webp);base64,[\w+/=]+$/)
    .optional()
    .catch(undefined),
  waveform: z.array(z.int().min(0).max(WAVEFORM_MAX_LEVEL)).max(WAVEFORM_BAR_COUNT).optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const newUploadSchema = attachmentSchema.refine(
  ({ kind, durationMs = 0 }) =>
    kind !== 'voice' || (durationMs >= VOICE_MIN_DURATION_MS && durationMs <= VOICE_MAX_DURATION_MS),
  { path: ['durationMs'], message: `must be from ${VOICE_MIN_DURATION_MS} to ${VOICE_MAX_DURATION_MS} for kind voice` },
);

/** `offset` is the number of bytes that the server has stored. */
export const uploadStatusSchema = z.object({ offset: z.number() });
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

export const attachmentReferenceSchema = z.object({ attachmentId: idSchema });

/** The headers of a tus PATCH request whose body starts at `offset`. */
export function getChunkHeaders(offset: number): Record<string, string> {
  return {
    'Tus-Resumable': '1.0.0',
    'Content-Type': 'application/offset+octet-stream',
    'Upload-Offset': String(offset),
  };
}

/** Both sides check this before the first byte is sent. */
export function assertUploadSize({ kind, sizeBytes }: Pick<Attachment, 'kind' | 'sizeBytes'>): void {
  if (sizeBytes === 0) {
    throw new ApiError('file_empty', 'sizeBytes must be at least 1');
  }
  const maxBytes = MAX_BYTES_BY_KIND[kind];
  if (sizeBytes > maxBytes) {
    const code = kind === 'photo' ? 'image_too_large' : 'file_too_large';
    throw new ApiError(code, `sizeBytes ${sizeBytes} exceeds the limit of ${maxBytes} for kind ${kind}`);
  }
}

/** Relative to the API's address; the request needs a session. */
export function getAttachmentPath(attachmentId: string, variant: AttachmentVariant = 'full'): string {
  return variant === 'full' ? `/attachments/${attachmentId}` : `/attachments/${attachmentId}/thumbnail`;
}

export function isVideo({ mimeType }: Pick<Attachment, 'mimeType'>): boolean {
  return mimeType.startsWith('video/');
}
