import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Menu, type MenuItem } from '@/components/ui/Menu';
import { useBackButton } from '@/hooks/app/useBackButton';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useConversationView, useConversationViewStore } from '@/hooks/conversation/conversationView';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import { useCanRespond } from '@/hooks/conversation/useReply';
import { useGroupSenderId } from '@/hooks/groups/useGroupSenderId';

import { MessageContent } from '../MessageContent';
import { ReactionBar } from './ReactionBar';

const GAP = 10;
const REACTION_BAR_HEIGHT = 52;
const MENU_ROW_HEIGHT = 46;
const MENU_BORDER_WIDTH = 1;
const MIN_BUBBLE_HEIGHT = 84;

interface MessageMenuProps {
  item: MessageItem;
  menuItems: MenuItem[];
  onClose: () => void;
}

/**
 * Lifts the bubble above a scrim, between the reactions and the menu. It is a view and not a Modal, because iOS
 * cannot present a dialog or a share sheet while a Modal is closing.
 */
export function MessageMenu({ item, menuItems, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const viewStore = useConversationViewStore();
  const bubbleTop = useConversationView((view) => view.selectedItemTop);
  const { ownEmoji, toggleReaction } = useMessageActions(item);
  const canReact = useCanRespond(item.message);
  // In the list, the sender's avatar takes this space.
  const indentClass = useGroupSenderId(item) ? 'ms-10' : '';
  useBackButton(onClose);

  const heightAboveBubble = insets.top + GAP + (canReact ? REACTION_BAR_HEIGHT + GAP : 0);
  const heightBelowBubble = menuItems.length * MENU_ROW_HEIGHT + 2 * MENU_BORDER_WIDTH + 2 * GAP + insets.bottom;
  const maxBubbleHeight = useWindowDimensions().height - heightAboveBubble - heightBelowBubble;

  return (
    <Animated.View
      accessibilityViewIsModal
      entering={FadeIn.duration(140)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        className="absolute inset-0 bg-scrim/50"
      />
      <View
        pointerEvents="box-none"
        className="w-full max-w-content flex-1 self-center"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {/* Keeps the bubble where it was in the list, and shrinks as far as the menu needs to fit. */}
        <View pointerEvents="none" className="shrink" style={{ height: Math.max(0, bubbleTop - heightAboveBubble) }} />
        <ScrollView bounces={false} className="max-h-full shrink-0 grow-0">
          <Pressable
            accessible={false}
            onPress={onClose}
            className={`gap-2.5 px-3 py-2.5 ${item.isOutgoing ? 'items-end' : 'items-start'}`}
          >
            {canReact && (
              <ReactionBar
                ownEmoji={ownEmoji}
                onSelect={(emoji) => {
                  onClose();
                  toggleReaction(emoji);
                }}
                onMore={() => viewStore.setState({ layer: 'reactionPicker' })}
              />
            )}
            <View
              pointerEvents="none"
              className={`max-w-[78%] overflow-hidden rounded-md ${indentClass}`}
              style={{ maxHeight: Math.max(MIN_BUBBLE_HEIGHT, maxBubbleHeight) }}
            >
              <MessageContent item={item} />
            </View>
            <View className={`rounded-[17px] border border-border ${indentClass}`}>
              <Menu items={menuItems} onClose={onClose} />
            </View>
          </Pressable>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
