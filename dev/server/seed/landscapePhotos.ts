import { randomUUID } from 'node:crypto';

import type { Attachment } from '@tern/protocol';

import { drawLandscape, type LandscapeName } from './drawLandscape';
import { sendAttachment, uploadPhoto } from '../testing/attachments';
import type { TestClient } from '../testing/TestClient';

/** Each user's pictures have shapes of their own. */
export function uploadLandscapes(client: TestClient, names: LandscapeName[]): Promise<Attachment[]> {
  return Promise.all(
    names.map(async (name, index) => {
      const variant = `${client.account.displayName}:${name}:${index}`;
      return uploadPhoto(client, await drawLandscape(name, { variant }));
    }),
  );
}

export async function sendLandscapeAlbum(
  client: TestClient,
  conversationId: string,
  names: LandscapeName[],
): Promise<void> {
  const albumId = randomUUID();
  for (const photo of await uploadLandscapes(client, names)) {
    await sendAttachment(client, conversationId, photo, { details: { albumId } });
  }
}
