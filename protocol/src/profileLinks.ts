import { idSchema } from './primitives';

export function formatProfileLink(userId: string): string {
  return `tern://users/${userId}`;
}

/** Returns the user id in a profile link, or null for any other text. A query or fragment is ignored. */
export function parseProfileLink(link: string): string | null {
  const userId = /^tern:\/\/users\/([\w-]+)\/?(?:[?#].*)?$/i.exec(link.trim())?.[1];
  return idSchema.safeParse(userId).data ?? null;
}
