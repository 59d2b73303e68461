import { buildMessage } from '@tern/dev/mobile/exampleData';
import type { Message } from '@tern/protocol';
import { shallow } from 'zustand/shallow';

import { buildTimelineItems } from './buildTimelineItems';

const NOON = new Date(2027, 0, 8, 12).getTime();
const MINUTE_MS = 60_000;

function buildItems(messages: Message[], source: Partial<Parameters<typeof buildTimelineItems>[0]> = {}) {
  return buildTimelineItems({
    timeline: { messages, hasOlderMessages: true },
    outboxEntries: [],
    unreadRange: { readSeq: 0, lastSeq: 0, count: 0 },
    userId: 'user',
    peerReadSeq: 0,
    ...source,
  });
}

it.each([
  { fields: { createdAt: NOON + 4 * MINUTE_MS }, isRunEnd: false },
  { fields: { createdAt: NOON + 5 * MINUTE_MS }, isRunEnd: true },
  { fields: { createdAt: NOON, senderId: 'user' }, isRunEnd: true },
])('sets isRunEnd to $isRunEnd before a message with $fields', ({ fields, isRunEnd }) => {
  const items = buildItems([buildMessage({ createdAt: NOON }), buildMessage({ seq: 2, ...fields })]);

  expect(items[0]).toMatchObject({ isRunEnd });
});

it('puts a date pill between days', () => {
  const items = buildItems([
    buildMessage({ createdAt: NOON }),
    buildMessage({ seq: 2, createdAt: NOON + 13 * 60 * MINUTE_MS }),
  ]);

  expect(items.map((item) => item.type)).toEqual(['message', 'date', 'message']);
});

it('puts the divider above the first unread message', () => {
  const messages = [1, 2, 3].map((seq) => buildMessage({ seq, createdAt: NOON }));

  const items = buildItems(messages, { unreadRange: { readSeq: 1, lastSeq: 3, count: 2 } });

  expect(items.map((item) => item.type)).toEqual(['message', 'unread', 'message', 'message']);
});

it('puts no divider above a later message once the unread ones are cleared', () => {
  const timeline = { messages: [buildMessage({ seq: 4 })], hasOlderMessages: false };

  const items = buildItems([], { timeline, unreadRange: { readSeq: 1, lastSeq: 3, count: 2 } });

  expect(items.map((item) => item.type)).toEqual(['date', 'message']);
});

it('marks own messages as read up to the position of the peer', () => {
  const messages = [1, 2].map((seq) => buildMessage({ seq, senderId: 'user', createdAt: NOON }));

  expect(buildItems(messages, { peerReadSeq: 1 })).toMatchObject([{ status: 'read' }, { status: 'sent' }]);
});

it('changes the props of at most two rows for a new message', () => {
  const messages = [1, 2, 3, 4, 5].map((seq) => buildMessage({ seq, createdAt: NOON }));
  const previousItems = buildItems(messages.slice(0, -1));

  const changedItems = buildItems(messages).filter((item, index) => !shallow(item, previousItems[index]));

  expect(changedItems).toHaveLength(2);
});
