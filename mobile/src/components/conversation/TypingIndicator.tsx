import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Avatar } from '@/components/ui/Avatar';
import { usePulse } from '@/hooks/app/usePulse';
import { useTypingUserIds } from '@/hooks/chats/useTypingUserIds';
import { useUserProfile } from '@/hooks/contacts/useUserProfile';

const DOT_DELAYS_MS = [0, 160, 320];

function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const pulse = usePulse(480, delayMs);
  const style = useAnimatedStyle(() => ({
    opacity: 0.45 + pulse.get() * 0.55,
    transform: [{ translateY: -2 * pulse.get() }],
  }));
  return (
    <Animated.View style={style}>
      <View className="size-[7px] rounded-full bg-icon" />
    </Animated.View>
  );
}

/** Hidden from screen readers, which get "typing…" from the header. */
export function TypingIndicator({ conversation }: { conversation: Conversation }): ReactNode {
  const [userId] = useTypingUserIds(conversation.id);
  const user = useUserProfile(userId);
  if (userId === undefined) {
    return null;
  }
  return (
    <View aria-hidden className="mx-3 mb-2.5 flex-row items-end">
      {conversation.group && <View className="w-10">{user && <Avatar user={user} size={32} />}</View>}
      <View className="h-9 flex-row items-center gap-1 rounded-[18px] border border-bubble-incoming-border bg-bubble-incoming px-3.5">
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </View>
  );
}
