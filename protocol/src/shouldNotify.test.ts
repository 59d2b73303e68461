import { expect, it } from 'vitest';

import { formatMention } from './links';
import type { Message } from './messages';
import { shouldNotify } from './shouldNotify';

const userId = '11111111-1111-4111-8111-111111111111';
const otherUserId = '22222222-2222-4222-8222-222222222222';
const recipient = { userId, mode: 'notify', hasBlockedSender: false } as const;

const text: Message = {
  id: 'message',
  conversationId: 'group',
  seq: 2,
  changeVersion: 2,
  senderId: 'sender',
  kind: 'text',
  body: 'Hello',
  createdAt: 0,
};
const mention: Message = { ...text, kind: 'richtext', body: formatMention({ userId, name: '小明' }) };

it.each([
  { mode: 'notify', hasMention: false, expected: true },
  { mode: 'notify', hasMention: true, expected: true },
  { mode: 'assistant', hasMention: false, expected: false },
  { mode: 'assistant', hasMention: true, expected: true },
  { mode: 'mute', hasMention: false, expected: false },
  { mode: 'mute', hasMention: true, expected: false },
] as const)('is $expected in mode $mode when hasMention is $hasMention', ({ mode, hasMention, expected }) => {
  expect(shouldNotify(hasMention ? mention : text, { ...recipient, mode })).toBe(expected);
});

it.each<[string, Partial<Message>]>([
  ['a mention of a user with a similar name', { body: formatMention({ userId: otherUserId, name: '小明华' }) }],
  ['a typed name', { kind: 'text', body: '@小明' }],
  ['a forwarded mention', { details: { isForwarded: true } }],
])('is false in assistant mode for %s', (_description, fields) => {
  expect(shouldNotify({ ...mention, ...fields }, { ...recipient, mode: 'assistant' })).toBe(false);
});

it('is false for a mention by a blocked user', () => {
  expect(shouldNotify(mention, { ...recipient, hasBlockedSender: true })).toBe(false);
});

it.each<[boolean, string, Partial<Message>]>([
  [false, 'an own message', { senderId: userId }],
  [false, 'a recalled message', { recalledAt: 1 }],
  [false, 'a call record', { kind: 'call' }],
  [true, 'a new group', { kind: 'system', details: { notice: { type: 'created' } } }],
  [true, 'being added', { kind: 'system', details: { notice: { type: 'added', userIds: [userId] } } }],
  [false, 'another new member', { kind: 'system', details: { notice: { type: 'added', userIds: [otherUserId] } } }],
  [false, 'a member leaving', { kind: 'system', details: { notice: { type: 'left' } } }],
])('is %s for %s', (expected, _description, fields) => {
  expect(shouldNotify({ ...text, ...fields }, recipient)).toBe(expected);
});
