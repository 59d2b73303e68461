import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useConversationViewStore } from '@/hooks/conversation/conversationView';
import { countReactions } from '@/utils/countReactions';

const MAX_EMOJI_COUNT = 3;

/** A pill that overlaps the bubble's lower edge, and opens the list of who reacted. */
export function ReactionSummary({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  const viewStore = useConversationViewStore();
  const { reactions = [] } = item.message;
  if (reactions.length === 0) {
    return null;
  }
  const topCounts = countReactions(reactions).slice(0, MAX_EMOJI_COUNT);
  const emoji = topCounts.map((entry) => entry.emoji).join('');
  return (
    <Pressable
      role="button"
      aria-label={t('messages.reactions.summary', { count: reactions.length, emoji })}
      hitSlop={10}
      onPress={() => viewStore.setState({ layer: 'reactions', selectedItem: item })}
      className="mx-2.5 -mt-[7px] flex-row items-center gap-1 self-start rounded-full border border-bubble-incoming-border bg-card px-2 py-0.5 active:opacity-70"
    >
      <Text variant="preview">{emoji}</Text>
      <Text variant="subtitle" color="text-secondary">
        {reactions.length}
      </Text>
    </Pressable>
  );
}
