import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageSummary } from '@/components/conversation/MessageSummary';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useConversationView } from '@/hooks/conversation/conversationView';
import { useReplyToSeq, useTakeReply } from '@/hooks/conversation/useReply';

interface ComposerBannerProps {
  conversationId: string;
  onCancelEdit: () => void;
}

/** Shows the message that is being edited or, otherwise, replied to. */
export function ComposerBanner({ conversationId, onCancelEdit }: ComposerBannerProps): ReactNode {
  const { t } = useTranslation();
  const editedSeq = useConversationView((view) => view.editedMessage?.seq);
  const replyToSeq = useReplyToSeq(conversationId);
  const takeReply = useTakeReply(conversationId);
  const isEditing = editedSeq !== undefined;
  const seq = editedSeq ?? replyToSeq;

  function getTitle(name: string, isOwnMessage: boolean): string {
    if (isEditing) {
      return t('messages.composer.editing');
    }
    return isOwnMessage ? t('messages.composer.replyToSelf') : t('messages.composer.replyTo', { name });
  }

  if (seq === undefined) {
    return null;
  }
  return (
    <View className="flex-row items-center pe-1 pt-1.5">
      <View className="w-[50px] items-center">
        <Icon name={isEditing ? 'edit' : 'reply'} color="link" />
      </View>
      <View className="my-1 w-[3px] self-stretch rounded-full bg-accent" />
      <View className="flex-1 ps-2.5">
        <MessageSummary key={seq} conversationId={conversationId} seq={seq} getTitle={getTitle} />
      </View>
      <IconButton
        icon="close"
        size={22}
        label={t(isEditing ? 'messages.composer.cancelEdit' : 'messages.composer.cancelReply')}
        onPress={isEditing ? onCancelEdit : takeReply}
      />
    </View>
  );
}
