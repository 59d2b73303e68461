import type { RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '@/context/AppContext';
import { useLayoutDirection } from '@/i18n/LanguageContext';

import type { MessageItem } from './buildTimelineItems';
import { useConversationViewStore } from './conversationView';
import { useCanRespond, useStartReply } from './useReply';

export const REPLY_SWIPE_DISTANCE = 56;
const MAX_SWIPE_DISTANCE = 80;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SCROLL_ACTIVATION_DISTANCE = 10;
const LONG_PRESS_DURATION_MS = 350;

interface MessageGestures {
  gesture: ComposedGesture;
  /** The row's horizontal translation. */
  swipeOffset: SharedValue<number>;
  openMenu: () => void;
  /** Undefined for a message that cannot be quoted. */
  startReply: (() => void) | undefined;
}

/** A long press opens the menu at `bubbleRef`. A swipe against the direction of "back" starts a reply. */
export function useMessageGestures(item: MessageItem, bubbleRef: RefObject<View | null>): MessageGestures {
  const { playHaptic } = useAdapters();
  const viewStore = useConversationViewStore();
  const canReply = useCanRespond(item.message);
  const startReply = useStartReply(item.message);
  const swipeOffset = useSharedValue(0);
  const direction = useLayoutDirection() === 'rtl' ? 1 : -1;

  function openMenu(): void {
    playHaptic();
    bubbleRef.current?.measureInWindow((_left, top) => viewStore.setState({ selectedItemTop: top }));
    viewStore.setState({ layer: 'menu', selectedItem: item });
    Keyboard.dismiss();
  }

  // eslint-disable-next-line react-hooks/refs -- `onStart` only stores the handler that reads `bubbleRef`.
  const longPress = Gesture.LongPress().minDuration(LONG_PRESS_DURATION_MS).runOnJS(true).onStart(openMenu);
  const swipe = Gesture.Pan()
    .enabled(canReply)
    .activeOffsetX(direction * SWIPE_ACTIVATION_DISTANCE)
    .failOffsetX(-direction * SCROLL_ACTIVATION_DISTANCE)
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const distance = Math.min(Math.max(translationX * direction, 0), MAX_SWIPE_DISTANCE);
      if (distance >= REPLY_SWIPE_DISTANCE && Math.abs(swipeOffset.get()) < REPLY_SWIPE_DISTANCE) {
        scheduleOnRN(playHaptic);
      }
      swipeOffset.set(distance * direction);
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && Math.abs(swipeOffset.get()) >= REPLY_SWIPE_DISTANCE) {
        scheduleOnRN(startReply);
      }
      swipeOffset.set(withTiming(0, { duration: 180 }));
    });

  return {
    gesture: Gesture.Race(swipe, longPress),
    swipeOffset,
    openMenu,
    startReply: canReply ? startReply : undefined,
  };
}
