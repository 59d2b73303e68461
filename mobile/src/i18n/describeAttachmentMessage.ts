import { isVideo } from '@tern/protocol';
import type { TFunction } from 'i18next';

import type { DisplayedMessage } from '@/database/outbox';

import { formatMediaTime } from './describeFile';
import type { MessageDescription } from './describeMessage';

/** Describes a message of kind voice or file. */
export function describeAttachmentMessage(t: TFunction, { kind, body, details }: DisplayedMessage): MessageDescription {
  const attachment = details?.attachment;
  if (kind === 'voice') {
    return { icon: 'mic', text: t('files.voiceMessage', { duration: formatMediaTime(attachment?.durationMs ?? 0) }) };
  }
  if (attachment && isVideo(attachment)) {
    return { icon: 'videocam', text: body ?? t('files.video') };
  }
  return { icon: 'description', text: attachment?.fileName ?? t('files.document') };
}
