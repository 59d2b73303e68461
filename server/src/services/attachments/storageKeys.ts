import type { AttachmentVariant } from '@tern/protocol';

/** A photo is served from re-encoded copies. Every other kind is served from the upload, under `storageKey` itself. */
export function getPhotoKey(storageKey: string, variant: AttachmentVariant): string {
  return `${storageKey}-${variant}`;
}

/** Every key under which an attachment can have bytes. */
export function listStorageKeys(storageKey: string): string[] {
  return [storageKey, getPhotoKey(storageKey, 'full'), getPhotoKey(storageKey, 'thumbnail')];
}
