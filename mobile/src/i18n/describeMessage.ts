import { getPlainText, truncateGraphemes } from '@tern/protocol';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { DisplayedMessage } from '@/database/outbox';
import type { ColorName } from '@/theme/theme';

import { describeAttachmentMessage } from './describeAttachmentMessage';
import { summarizeCallRecord } from './describeCallRecord';

const MAX_DESCRIPTION_LENGTH = 160;

export interface MessageDescription {
  icon?: IconName;
  iconColor?: ColorName;
  text: string;
}

export function toSingleLine(text: string): string {
  return truncateGraphemes(text, MAX_DESCRIPTION_LENGTH).replace(/\s+/g, ' ');
}

function describeContent(t: TFunction, message: DisplayedMessage): MessageDescription {
  if (message.recalledAt !== undefined) {
    return { text: t('messages.recalled') };
  }
  switch (message.kind) {
    case 'photo':
      return { icon: 'image', text: message.body ?? t('photos.photo') };
    case 'voice':
    case 'file':
      return describeAttachmentMessage(t, message);
    default:
      return { text: getPlainText(message) };
  }
}

/** One line without markup for a message of any kind, as chat rows, quotes and notifications show it. */
export function describeMessage(t: TFunction, message: DisplayedMessage, ownUserId?: string): MessageDescription {
  if (message.details?.call) {
    return summarizeCallRecord(t, message.details.call, message.senderId === ownUserId);
  }
  const description = describeContent(t, message);
  return { ...description, text: toSingleLine(description.text) };
}
