import { CALL_MEDIA, type Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useCanCall, useStartCall, type CallTarget } from '@/hooks/calls/useStartCall';
import { MEDIA_ICONS } from '@/i18n/describeCallRecord';

interface CallButtonsProps {
  target: CallTarget;
  /** Tells the buttons of a list's rows apart for a screen reader. */
  name?: string;
}

export function CallButtons({ target, name }: CallButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { startCall } = useStartCall();
  return CALL_MEDIA.map((media) => (
    <IconButton
      key={media}
      icon={MEDIA_ICONS[media]}
      label={name ? t(`calls.callUser.${media}`, { name }) : t(`calls.title.${media}`)}
      onPress={() => startCall(target, media)}
    />
  ));
}

export function ConversationCallButtons({ conversation }: { conversation: Conversation }): ReactNode {
  return useCanCall(conversation) && <CallButtons target={{ conversationId: conversation.id }} />;
}
