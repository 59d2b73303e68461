import type { UserProfile } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GroupAvatar } from '@/components/groups/GroupAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { usePulse } from '@/hooks/app/usePulse';
import { useCallTitle } from '@/hooks/calls/useCallText';
import { useConversation } from '@/hooks/conversation/useConversation';

const MAX_RINGS_SIZE = 272;
const AVATAR_RATIO = 140 / MAX_RINGS_SIZE;

function Rings(): ReactNode {
  const pulse = usePulse(1200);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.08 * pulse.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View className="absolute inset-0 rounded-full bg-white/5" />
      <View className="absolute inset-[9%] rounded-full bg-white/10" />
      <View className="absolute inset-[17%] rounded-full bg-white/15" />
    </Animated.View>
  );
}

interface CallPortraitProps extends PropsWithChildren {
  conversationId: string;
  /** Shown until a conversation that began with this call has synced. */
  fallbackUser?: UserProfile;
  hasRings?: boolean;
}

/** The avatar and name of whom the call is with. `children` follow the name. */
export function CallPortrait({
  conversationId,
  fallbackUser,
  hasRings = true,
  children,
}: CallPortraitProps): ReactNode {
  const conversation = useConversation(conversationId);
  const title = useCallTitle(conversationId) || fallbackUser?.displayName;
  const size = Math.min(MAX_RINGS_SIZE, useWindowDimensions().height / 3);
  const avatarSize = Math.round(size * AVATAR_RATIO);
  const user = conversation ? conversation.peer : fallbackUser;
  return (
    <View pointerEvents="none" className="flex-1 items-center px-6">
      <View className="flex-1" />
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        {hasRings && <Rings />}
        {user && <Avatar user={user} size={avatarSize} />}
        {conversation?.group && <GroupAvatar group={conversation.group} size={avatarSize} />}
      </View>
      <Text
        role="heading"
        variant="display"
        weight="bold"
        color="white"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="mb-1 mt-4 text-center"
      >
        {title}
      </Text>
      {children}
      <View className="flex-[3]" />
    </View>
  );
}
