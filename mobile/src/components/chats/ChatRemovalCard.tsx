import type { Conversation } from '@tern/protocol';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import type { ChatRemoval } from '@/hooks/chats/useChatMenuItems';

import { ChatRemovalDialog } from './ChatRemovalDialog';

/** "Clear history" and "Delete chat". `children` are further destructive rows. */
export function ChatRemovalCard({
  conversation,
  children,
}: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [removal, setRemoval] = useState<ChatRemoval>();
  return (
    <>
      <Card>
        <CardRow
          icon="delete-sweep"
          label={t('chats.actions.clear')}
          isDestructive
          onPress={() => setRemoval('clear')}
        />
        <CardRow
          icon="delete-outline"
          label={t('chats.actions.delete')}
          isDestructive
          onPress={() => setRemoval('delete')}
        />
        {children}
      </Card>
      {removal && (
        <ChatRemovalDialog
          conversation={conversation}
          removal={removal}
          onConfirmed={() => (removal === 'delete' ? navigation.popToTop() : navigation.goBack())}
          onClose={() => setRemoval(undefined)}
        />
      )}
    </>
  );
}
