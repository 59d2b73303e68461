import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import { users } from '@tern/server/database/schema/accounts';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import type { ServerWithFakes } from '../startServerWithFakes';
import { PEOPLE, type SeedPerson } from './people';
import type { SeedContext } from './SeedContext';
import { uploadPhoto } from '../testing/attachments';
import { createUser } from '../testing/fixtures';
import type { TestClient } from '../testing/TestClient';

const AVATAR_SIZE = 384;

export function drawAvatar(
  seed: string,
  { backgroundColor, hair, hasBeard }: NonNullable<SeedPerson['avatar']>,
  size = AVATAR_SIZE,
): Promise<Buffer> {
  const svg = createAvatar(notionists, {
    seed,
    size,
    scale: 125,
    translateY: 4,
    backgroundColor: [backgroundColor],
    hair: [hair],
    brows: ['variant04', 'variant05', 'variant12'],
    eyes: ['variant05'],
    lips: ['variant03', 'variant22', 'variant23'],
    beardProbability: hasBeard ? 100 : 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
  }).toString();
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedPerson(server: ServerWithFakes, { avatar, ...fields }: SeedPerson): Promise<TestClient> {
  const client = await createUser(server, { ...fields, discoverableByPhone: true });
  if (avatar) {
    const { id } = await uploadPhoto(client, await drawAvatar(fields.displayName, avatar));
    await server.context.database.update(users).set({ avatarId: id }).where(eq(users.id, client.userId));
  }
  return client;
}

export async function seedPeople(server: ServerWithFakes): Promise<SeedContext['clients']> {
  const entries = await Promise.all(
    Object.entries(PEOPLE).map(async ([key, person]) => [key, await seedPerson(server, person)]),
  );
  return Object.fromEntries(entries) as SeedContext['clients'];
}
