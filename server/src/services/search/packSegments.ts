import { getSearchFields, type Message, type SearchFields } from '@tern/protocol';

import type { NewSearchSegment } from '../../database/schema/search';

// PostgreSQL compresses a row above about 2,000 bytes, and every search would then have to decompress it.
const SEGMENT_MAX_BYTES = 1900;
const LINE_BREAK_BYTES = 2;

interface Line extends SearchFields {
  seq: number;
  createdAt: number;
}

function buildSegment(conversationId: string, lines: Line[]): NewSearchSegment {
  const seqs = lines.map((line) => line.seq);
  const timestamps = lines.map((line) => line.createdAt);
  const fileNames = lines.map((line) => line.fileName);
  return {
    conversationId,
    firstSeq: Math.min(...seqs),
    lastSeq: Math.max(...seqs),
    oldestMessageAt: new Date(Math.min(...timestamps)),
    newestMessageAt: new Date(Math.max(...timestamps)),
    fileNames: fileNames.some(Boolean) ? fileNames.join('\n') : null,
    texts: lines.map((line) => line.text).join('\n'),
  };
}

/** `messages` must have consecutive seqs. Appending messages never moves the start of a segment. */
export function packSegments(conversationId: string, messages: Message[]): NewSearchSegment[] {
  const lineGroups: Line[][] = [];
  let remainingBytes = 0;
  for (const message of messages) {
    const line = { seq: message.seq, createdAt: message.createdAt, ...getSearchFields(message) };
    const byteCount = Buffer.byteLength(line.text + line.fileName) + LINE_BREAK_BYTES;
    if (byteCount > remainingBytes) {
      lineGroups.push([]);
      remainingBytes = SEGMENT_MAX_BYTES;
    }
    lineGroups.at(-1)?.push(line);
    remainingBytes -= byteCount;
  }
  return lineGroups.map((lines) => buildSegment(conversationId, lines));
}
