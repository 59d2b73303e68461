import type { Reaction } from '@tern/protocol';
import { countBy, orderBy } from 'es-toolkit';

/** Most frequent first. */
export function countReactions(reactions: Reaction[]): { emoji: string; count: number }[] {
  const entries = Object.entries(countBy(reactions, ({ emoji }) => emoji));
  return orderBy(
    entries.map(([emoji, count]) => ({ emoji, count })),
    ['count'],
    ['desc'],
  );
}
