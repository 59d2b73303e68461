import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useShowError } from '@/hooks/app/useToast';
import { useOutbox } from '@/hooks/chats/useOutbox';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { MessageStatusIcon } from './MessageStatusIcon';

/** A tap retries a failed message, and a long press offers to delete an unsent one. */
export function UnsentMessageFrame({ item, children }: PropsWithChildren<{ item: MessageItem }>): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const showError = useShowError();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id, conversationId } = item.message;
  const hasFailed = item.status === 'failed';

  return (
    <>
      <Pressable
        role="button"
        onPress={hasFailed ? () => outbox.retryFailedMessages(conversationId) : undefined}
        onLongPress={() => setIsConfirmingDeletion(true)}
        className="active:opacity-70"
      >
        <View className="flex-row items-center justify-end gap-2">
          {hasFailed && <MessageStatusIcon status="failed" size={22} />}
          <View className="shrink">{children}</View>
        </View>
        {hasFailed && (
          <Text variant="caption" color="danger-strong" className="mt-0.5 self-end px-1">
            {t('conversation.notSent')}
          </Text>
        )}
      </Pressable>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('conversation.deleteUnsent.title')}
          description={t('conversation.deleteUnsent.description')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void outbox.cancelMessage(id).catch(showError)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
