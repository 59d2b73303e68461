import type { Conversation } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useConversationSettings } from '@/hooks/chats/useConversationSettings';
import { useTargetLanguage } from '@/hooks/translation/useTargetLanguage';

/** The cards that Chat options and Group info share. `children` are further rows of the first card. */
export function ConversationOptionRows({
  conversation,
  children,
}: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateSettings } = useConversationSettings(conversation);
  const canTranslate = useTargetLanguage() !== undefined;
  const conversationId = conversation.id;

  return (
    <>
      <Card>
        {children}
        <CardRow
          icon="photo-library"
          tileColor="tile-teal"
          label={t('photos.shared.rowLabel')}
          onPress={() => navigation.navigate('SharedMedia', { conversationId })}
        />
        <CardRow
          icon="search"
          tileColor="tile-indigo"
          label={t('chats.options.search')}
          onPress={() => navigation.navigate('Conversation', { conversationId, isSearching: true }, { pop: true })}
        />
      </Card>
      <Card>
        <SwitchRow
          icon="push-pin"
          tileColor="tile-cyan"
          label={t('chats.options.pin')}
          value={conversation.isPinned}
          onChange={(isPinned) => updateSettings({ isPinned })}
        />
        {/* A group has three modes, which Group info offers itself. */}
        {conversation.type === 'direct' && (
          <SwitchRow
            icon="notifications-off"
            tileColor="tile-rose"
            label={t('chats.options.mute')}
            value={conversation.mode === 'mute'}
            onChange={(isMuted) => updateSettings({ mode: isMuted ? 'mute' : 'notify' })}
          />
        )}
        {canTranslate && conversation.type !== 'self' && (
          <SwitchRow
            icon="translate"
            tileColor="tile-amber"
            label={t('translation.autoTranslate')}
            value={conversation.autoTranslates}
            onChange={(autoTranslates) => updateSettings({ autoTranslates })}
          />
        )}
      </Card>
    </>
  );
}
