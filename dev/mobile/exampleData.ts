import { randomUUID } from 'node:crypto';

import type { Account, Conversation, Message, UserProfile } from '@tern/protocol';

export function buildProfile(fields: Partial<UserProfile> = {}): UserProfile {
  return {
    id: randomUUID(),
    numericId: 48_210_573,
    displayName: 'Bob',
    avatarUrl: null,
    coverUrl: null,
    isDeleted: false,
    ...fields,
  };
}

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    ...buildProfile({ displayName: 'Alice', numericId: 73_104_926 }),
    email: 'alice@example.org',
    hasPhoneNumber: false,
    discoverableByPhone: false,
    preferredLanguage: 'en',
    sharesLastSeen: true,
    sharesReadReceipts: true,
    showsNotifications: true,
    showsNotificationPreviews: true,
    playsNotificationSound: true,
    ...fields,
  };
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  const { seq = 1 } = fields;
  return {
    id: randomUUID(),
    conversationId: 'conversation',
    seq,
    changeVersion: seq,
    senderId: 'peer',
    kind: 'text',
    body: `Message ${seq}`,
    createdAt: Date.now(),
    ...fields,
  };
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: randomUUID(),
    type: 'direct',
    createdAt: 0,
    peer: buildProfile(),
    group: null,
    canSend: true,
    lastSeq: 0,
    changeVersion: 0,
    historyVersion: 0,
    lastReadSeq: 0,
    peerReadSeq: 0,
    unreadCount: 0,
    lastMessage: null,
    mode: 'notify',
    isHidden: false,
    isPinned: false,
    isMarkedUnread: false,
    autoTranslates: false,
    lastClearedMessageAt: null,
    ...fields,
  };
}
