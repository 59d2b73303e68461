import { ALBUM_MAX_PHOTO_COUNT } from '@tern/protocol';

import type { MessageItem, TimelineItem } from '@/hooks/conversation/buildTimelineItems';

/** A caption ends its album, and photos that failed get a row of their own. */
function continuesAlbum(row: MessageItem, item: MessageItem): boolean {
  const albumId = row.message.details?.albumId;
  return (
    albumId !== undefined &&
    albumId === item.message.details?.albumId &&
    row.message.kind === 'photo' &&
    item.message.kind === 'photo' &&
    row.message.senderId === item.message.senderId &&
    row.message.body === undefined &&
    (row.status === 'failed') === (item.status === 'failed') &&
    (row.album?.length ?? 1) < ALBUM_MAX_PHOTO_COUNT
  );
}

/** Merges adjacent photos that were sent together into one row, which keeps the key of the first. */
export function groupAlbumItems(items: TimelineItem[]): TimelineItem[] {
  const rows: TimelineItem[] = [];
  for (const item of items) {
    const row = rows.at(-1);
    if (item.type === 'message' && row?.type === 'message' && continuesAlbum(row, item)) {
      const album = [...(row.album ?? [row]), item];
      rows[rows.length - 1] = { ...item, key: row.key, isRunStart: row.isRunStart, album };
    } else {
      rows.push(item);
    }
  }
  return rows;
}
