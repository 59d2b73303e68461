import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiPicker } from '@/components/composer/EmojiPicker';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { listItemMessages, type MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useConversationView, useConversationViewStore } from '@/hooks/conversation/conversationView';
import { isStoredMessage, useMessageActions } from '@/hooks/conversation/useMessageActions';
import { useMessageMenuItems } from '@/hooks/conversation/useMessageMenuItems';
import { getForwardedContents } from '@/utils/getForwardedContents';

import { ForwardSheet } from '../ForwardSheet';
import { MessageMenu } from './MessageMenu';
import { ReactionsSheet } from './ReactionsSheet';

function SelectedItemLayer({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  const viewStore = useConversationViewStore();
  const layer = useConversationView((view) => view.layer);
  // Called here, because the work that a menu entry starts must outlive the menu.
  const menuItems = useMessageMenuItems(item);
  const { toggleReaction, recallMessages, deleteMessages } = useMessageActions(item);

  function closeLayer(): void {
    // A sheet reports its dismissal after an animation, by which time another layer may be open.
    viewStore.setState((view) => (view.layer === layer ? { layer: null } : view));
  }

  switch (layer) {
    case null:
      return null;
    case 'menu':
      return <MessageMenu item={item} menuItems={menuItems} onClose={closeLayer} />;
    case 'forward':
      return (
        <ForwardSheet
          contents={getForwardedContents(listItemMessages(item).filter(isStoredMessage))}
          onClose={closeLayer}
        />
      );
    case 'reactions':
      return <ReactionsSheet reactions={item.message.reactions ?? []} onRemove={toggleReaction} onClose={closeLayer} />;
    case 'reactionPicker':
      return (
        <Sheet title={t('messages.reactions.choose')} height="55%" isContentDraggable={false} onClose={closeLayer}>
          <EmojiPicker
            background="card"
            onSelect={(emoji) => {
              closeLayer();
              toggleReaction(emoji);
            }}
          />
        </Sheet>
      );
    case 'recall':
      return (
        <ConfirmDialog
          title={t('messages.recallDialog.title')}
          description={t('messages.recallDialog.description')}
          confirmLabel={t('messages.menu.recall')}
          onConfirm={recallMessages}
          onClose={closeLayer}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('messages.deleteDialog.title')}
          description={t(
            isStoredMessage(item.message)
              ? 'messages.deleteDialog.description'
              : 'messages.deleteDialog.unsentDescription',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={deleteMessages}
          onClose={closeLayer}
        />
      );
  }
}

/** The menu, sheet or dialog that is open for a message. It must be a sibling of the whole screen. */
export function MessageLayers(): ReactNode {
  const item = useConversationView((view) => view.selectedItem);
  return item && <SelectedItemLayer key={item.key} item={item} />;
}
