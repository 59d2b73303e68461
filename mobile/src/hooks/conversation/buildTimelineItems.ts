import type { HistoryPage } from '@tern/protocol';
import { endOfDay } from 'date-fns';
import { shallow } from 'zustand/shallow';

import type { DisplayedMessage, OutboxEntry } from '@/database/outbox';
import { getDeliveryStatus, type MessageStatus } from '@/stores/chatSelectors';

const RUN_TIMEOUT_MS = 5 * 60_000;

export interface MessageItem {
  type: 'message';
  key: string;
  message: DisplayedMessage;
  isOutgoing: boolean;
  /** Set only for an outgoing message. */
  status: MessageStatus | undefined;
  isRunStart: boolean;
  isRunEnd: boolean;
  /** Photos that were sent together and share this row, in order. `message` is the last of them. */
  album?: MessageItem[];
}

export function listItemMessages(item: MessageItem): DisplayedMessage[] {
  return (item.album ?? [item]).map(({ message }) => message);
}

/** Items are rebuilt on every change to the timeline, but their fields keep their identity. */
export function isSameItem(
  { album = [], ...fields }: MessageItem,
  { album: otherAlbum = [], ...otherFields }: MessageItem,
): boolean {
  return (
    shallow(fields, otherFields) &&
    album.length === otherAlbum.length &&
    album.every((albumItem, index) => shallow(albumItem, otherAlbum[index]))
  );
}

export function containsSeq(item: TimelineItem, seq: number | undefined): boolean {
  return seq !== undefined && item.type === 'message' && listItemMessages(item).some((message) => message.seq === seq);
}

export type TimelineItem =
  MessageItem | { type: 'date'; key: string; timestamp: number } | { type: 'unread'; key: string; count: number };

/** The unread messages at the moment the conversation was opened. */
export interface UnreadRange {
  readSeq: number;
  lastSeq: number;
  count: number;
}

export function isInUnreadRange({ readSeq, lastSeq, count }: UnreadRange, seq = 0): boolean {
  return count > 0 && seq > readSeq && seq <= lastSeq;
}

interface TimelineSource {
  timeline: HistoryPage;
  outboxEntries: OutboxEntry[];
  unreadRange: UnreadRange;
  userId: string;
  peerReadSeq: number | null;
}

/** Lays out stored messages by seq, then unsent ones, with date pills, the unread divider and runs. */
export function buildTimelineItems({
  timeline,
  outboxEntries,
  unreadRange,
  userId,
  peerReadSeq,
}: TimelineSource): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previousItem: MessageItem | undefined;
  let dayEndTime = -Infinity;

  function addSeparators(message: DisplayedMessage, previousMessage: DisplayedMessage | undefined): void {
    const { id, seq, createdAt } = message;
    if (createdAt > dayEndTime) {
      items.push({ type: 'date', key: `date:${id}`, timestamp: createdAt });
    }
    if (isInUnreadRange(unreadRange, seq) && !isInUnreadRange(unreadRange, previousMessage?.seq)) {
      items.push({ type: 'unread', key: 'unread', count: unreadRange.count });
    }
  }

  function addMessage(message: DisplayedMessage, status: MessageStatus | undefined): void {
    // A separator above the first loaded message could vanish with the next page, and shift the list.
    if (previousItem || !timeline.hasOlderMessages) {
      addSeparators(message, previousItem?.message);
    }
    const item: MessageItem = {
      type: 'message',
      key: message.id,
      message,
      isOutgoing: message.senderId === userId,
      status,
      isRunStart: true,
      isRunEnd: true,
    };
    if (previousItem && items.at(-1) === previousItem && continuesRun(previousItem.message, message)) {
      previousItem.isRunEnd = false;
      item.isRunStart = false;
    }
    items.push(item);
    previousItem = item;
    if (message.createdAt > dayEndTime) {
      dayEndTime = endOfDay(message.createdAt).getTime();
    }
  }

  for (const message of timeline.messages) {
    addMessage(message, message.senderId === userId ? getDeliveryStatus(message, peerReadSeq) : undefined);
  }
  for (const { message, status } of outboxEntries) {
    addMessage(message, status);
  }
  return items;
}

function continuesRun(previousMessage: DisplayedMessage, message: DisplayedMessage): boolean {
  return (
    previousMessage.senderId === message.senderId &&
    previousMessage.kind !== 'system' &&
    message.kind !== 'system' &&
    Math.abs(message.createdAt - previousMessage.createdAt) < RUN_TIMEOUT_MS
  );
}
