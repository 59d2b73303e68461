import type { Conversation } from '@tern/protocol';
import { useEffect, useState, type ReactNode } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { useChatMenuItems, type ChatRemoval } from '@/hooks/chats/useChatMenuItems';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';

import { ChatRemovalDialog } from './ChatRemovalDialog';

interface ChatRowMenuProps {
  conversation: Conversation;
  onClose: () => void;
}

/** A sheet, because iOS could not present the confirmation while a menu in a Modal was closing. */
export function ChatRowMenu({ conversation, onClose }: ChatRowMenuProps): ReactNode {
  const getConversationTitle = useGetConversationTitle();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const [removal, setRemoval] = useState<ChatRemoval>();
  const items = useChatMenuItems(conversation, setRemoval);

  useEffect(() => {
    if (!isSheetOpen && !removal) {
      onClose();
    }
  }, [isSheetOpen, onClose, removal]);

  if (removal) {
    return <ChatRemovalDialog conversation={conversation} removal={removal} onClose={onClose} />;
  }
  return <MenuSheet title={getConversationTitle(conversation)} items={items} onClose={() => setIsSheetOpen(false)} />;
}
