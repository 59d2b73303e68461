import {
  getPlainText,
  shouldNotify,
  truncateNotificationBody,
  type Message,
  type NotificationContent,
} from '@tern/protocol';
import { memoize } from 'es-toolkit';

import type { MemberDevice, PushAudience } from './loadPushAudience';
import type { QueuedMessage } from './messagePushQueue';
import { buildPush } from './pushDevices';
import type { Push } from '../../adapters/pushSender';
import { getTranslate, type Translate } from '../../i18n/getTranslate';

/** Returns a push for each device of each recipient who should be notified and has not read the message yet. */
export function buildMessagePushes(entry: QueuedMessage, audience: PushAudience): Push[] {
  const { message } = entry;
  const memberDevices = audience.devicesByConversationId[message.conversationId];
  if (!memberDevices || (!entry.isRecall && audience.recalledMessageIds.includes(message.id))) {
    return [];
  }
  const recipientIds = new Set(entry.recipientIds);
  const getContent = memoize((device: MemberDevice) => buildContent(entry, device, audience), {
    getCacheKey: ({ language, showsPreviews, nicknames }) =>
      `${language}:${showsPreviews}:${nicknames[message.senderId] ?? ''}`,
  });

  return memberDevices
    .filter(
      ({ userId, mode, lastReadSeq, blockedIds }) =>
        recipientIds.has(userId) &&
        lastReadSeq < message.seq &&
        shouldNotify(message, { userId, mode, hasBlockedSender: blockedIds.includes(message.senderId) }),
    )
    .map((device) => ({ ...buildPush(device, getContent(device)), badgeCount: audience.badgeCounts[device.userId] }));
}

function buildContent(
  { message, isRecall }: QueuedMessage,
  { language, showsPreviews, nicknames }: MemberDevice,
  { senderNames, groupNames }: PushAudience,
): NotificationContent {
  const t = getTranslate(language);
  const { conversationId, seq } = message;
  const fields = { target: { type: 'message', conversationId, seq }, isSilent: isRecall } as const;
  if (!showsPreviews) {
    return { ...fields, title: t('appName'), body: isRecall ? t('messageRecalled') : t('newMessage') };
  }

  const name = nicknames[message.senderId] ?? senderNames[message.senderId] ?? t('deletedUser');
  const text = isRecall ? t('messageRecalled') : truncateNotificationBody(describeMessage(t, message));
  const groupName = groupNames[conversationId];
  if (groupName === undefined) {
    return { ...fields, title: name, body: text };
  }
  const body = message.kind === 'system' ? t('addedToGroup', { name }) : t('groupMessage', { name, text });
  return { ...fields, title: groupName || t('unnamedGroup'), body };
}

function describeMessage(t: Translate, message: Message): string {
  const text = getPlainText(message);
  switch (message.kind) {
    case 'photo':
      return text || t('photo');
    case 'voice':
      return t('voiceMessage');
    case 'file':
      return text || (message.details?.attachment?.fileName ?? t('file'));
    default:
      return text;
  }
}
