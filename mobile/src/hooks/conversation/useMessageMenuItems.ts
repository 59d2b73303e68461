import { canRecallMessage, hasUserContent, isEditableContent } from '@tern/protocol';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/Menu';
import { useSession } from '@/context/SessionContext';
import { useFileMenuItems } from '@/hooks/files/useFileMenuItems';
import { useReadersMenuItem } from '@/hooks/groups/useReadersMenuItem';
import { useTranslationMenuItems } from '@/hooks/translation/useTranslationMenuItems';

import type { MessageItem } from './buildTimelineItems';
import { useConversationViewStore, type MessageLayerName } from './conversationView';
import { isStoredMessage, useMessageActions } from './useMessageActions';
import { useCanRespond, useStartReply } from './useReply';

/** The entries of the long-press menu that apply to `item`. */
export function useMessageMenuItems(item: MessageItem): MenuItem[] {
  const { t } = useTranslation();
  const { credentials, getServerTime } = useSession();
  const viewStore = useConversationViewStore();
  const { message } = item;
  const { plainText, copyText, startEditing } = useMessageActions(item);
  const startReply = useStartReply(message);
  const canRespond = useCanRespond(message);
  const translationItems = useTranslationMenuItems(item);
  const readersItem = useReadersMenuItem(item);
  const fileItems = useFileMenuItems(item);
  const isStored = isStoredMessage(message);
  const canForward = isStored && hasUserContent(message);
  const canRecall = isStored && canRecallMessage(message, credentials.userId, getServerTime());
  const canEdit = canRecall && canRespond && isEditableContent(message);
  const deleteLabel = isStored ? t('messages.menu.deleteForMe') : t('common.delete');

  function openLayer(layer: MessageLayerName): void {
    viewStore.setState({ layer });
  }

  return compact<MenuItem | false>([
    canRespond && { icon: 'reply', label: t('messages.menu.reply'), onPress: startReply },
    ...translationItems,
    plainText !== '' && { icon: 'content-copy', label: t('messages.menu.copy'), onPress: copyText },
    canForward && { icon: 'shortcut', label: t('messages.menu.forward'), onPress: () => openLayer('forward') },
    readersItem,
    ...fileItems,
    canEdit && { icon: 'edit', label: t('messages.menu.edit'), onPress: startEditing },
    canRecall && { icon: 'undo', label: t('messages.menu.recall'), onPress: () => openLayer('recall') },
    { icon: 'delete-outline', label: deleteLabel, isDestructive: true, onPress: () => openLayer('delete') },
  ]);
}
