import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import {
  DEFAULT_MIME_TYPE,
  getAttachmentPath,
  getChunkHeaders,
  type Attachment,
  type AttachmentVariant,
  type Message,
  type MessageDetails,
} from '@tern/protocol';
import sharp from 'sharp';

import type { TestServer } from '../startTestServer';
import type { TestClient } from './TestClient';

export interface TestFile extends Partial<Attachment> {
  content: Buffer;
}

interface ImageOptions {
  width?: number;
  height?: number;
  color?: string;
}

/** Sends a request with any body and headers, and resolves with any status. */
export function fetchAsClient(
  { serverUrl, grant }: TestClient,
  path: string,
  options: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> } = {},
): Promise<Response> {
  return fetch(serverUrl + path, {
    ...options,
    headers: { Authorization: `Bearer ${grant.token}`, ...options.headers },
  });
}

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  return {
    id: randomUUID(),
    kind: 'file',
    fileName: 'notes.bin',
    mimeType: DEFAULT_MIME_TYPE,
    sizeBytes: 5,
    ...fields,
  };
}

export function sendChunk(client: TestClient, attachmentId: string, offset: number, chunk: Buffer): Promise<Response> {
  const options = { method: 'PATCH', headers: getChunkHeaders(offset), body: new Uint8Array(chunk) };
  return fetchAsClient(client, `/uploads/${attachmentId}`, options);
}

/** Uploads every byte without finalising, and returns the attachment's id. */
export async function uploadBytes(client: TestClient, { content, ...fields }: TestFile): Promise<string> {
  const attachment = buildAttachment({ sizeBytes: content.length, ...fields });
  await client.callRoute('POST /uploads', attachment);
  const response = await sendChunk(client, attachment.id, 0, content);
  if (!response.ok) {
    throw new Error(`PATCH /uploads/${attachment.id} failed with status ${response.status}: ${await response.text()}`);
  }
  return attachment.id;
}

export async function uploadAttachment(client: TestClient, file: TestFile): Promise<Attachment> {
  return client.callRoute('POST /attachments', { attachmentId: await uploadBytes(client, file) });
}

/** Returns a JPEG of one colour. */
export function createImage({ width = 64, height = 48, color = 'teal' }: ImageOptions = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(client: TestClient, image?: Buffer): Promise<Attachment> {
  const content = image ?? (await createImage());
  return uploadAttachment(client, { kind: 'photo', fileName: 'photo.jpg', mimeType: 'image/jpeg', content });
}

export function downloadAttachment(
  client: TestClient,
  attachmentId: string,
  variant?: AttachmentVariant,
): Promise<Response> {
  return fetchAsClient(client, getAttachmentPath(attachmentId, variant));
}

/** Rejects unless the message is stored and visible. */
export function sendAttachment(
  client: TestClient,
  conversationId: string,
  attachment: Attachment,
  { body, details }: { body?: string; details?: MessageDetails } = {},
): Promise<Message> {
  return client.sendMessage(conversationId, { kind: attachment.kind, body, details: { ...details, attachment } });
}

export function listStoredFiles(server: TestServer): Promise<string[]> {
  return readdir(server.context.config.storageDirectory);
}
