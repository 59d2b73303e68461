import { buildMessage } from '@tern/dev/mobile/exampleData';
import type { Message } from '@tern/protocol';
import { range } from 'es-toolkit';

import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { groupAlbumItems } from './groupAlbumItems';

function buildPhotoItem(fields: Partial<Message> = {}): MessageItem {
  const message = buildMessage({
    kind: 'photo',
    body: undefined,
    senderId: 'sender',
    details: { albumId: 'album' },
    ...fields,
  });
  return {
    type: 'message',
    key: message.id,
    message,
    isOutgoing: true,
    status: 'sent',
    isRunStart: true,
    isRunEnd: true,
  };
}

it('merges the photos of an album under the key of the first', () => {
  const items = [buildPhotoItem(), buildPhotoItem({ body: 'Caption' })];

  expect(groupAlbumItems(items)).toMatchObject([{ key: items[0]?.key, message: { body: 'Caption' }, album: items }]);
});

it.each([
  ['another album', buildPhotoItem({ details: { albumId: 'other' } })],
  ['another sender', buildPhotoItem({ senderId: 'other' })],
  ['a caption', buildPhotoItem({ body: 'Caption' })],
  ['a failed status', { ...buildPhotoItem(), status: 'failed' as const }],
])('starts a new row after a photo with %s', (_title, item) => {
  expect(groupAlbumItems([item, buildPhotoItem()])).toHaveLength(2);
});

it('starts a new row after nine photos', () => {
  expect(groupAlbumItems(range(10).map(() => buildPhotoItem()))).toHaveLength(2);
});
