import type { MembershipMode } from './conversations';
import type { Message } from './messages';
import { getMentionedUserIds } from './richText';

export interface NotificationRecipient {
  userId: string;
  /** The recipient's mode for the message's conversation. */
  mode: MembershipMode;
  hasBlockedSender: boolean;
}

/** The one rule for a new message, applied by the server to pushes and by the app to local notifications. */
export function shouldNotify(message: Message, { userId, mode, hasBlockedSender }: NotificationRecipient): boolean {
  if (message.senderId === userId || hasBlockedSender || message.recalledAt !== undefined || mode === 'mute') {
    return false;
  }
  if (mode === 'assistant') {
    // The substring test spares the server from parsing the body once for each of 500 members.
    return Boolean(message.body?.includes(userId)) && getMentionedUserIds(message).includes(userId);
  }
  if (message.kind === 'system') {
    const notice = message.details?.notice;
    return notice?.type === 'created' || (notice?.type === 'added' && notice.userIds.includes(userId));
  }
  // A call raises its own notifications while it rings and when it is missed.
  return message.kind !== 'call';
}
