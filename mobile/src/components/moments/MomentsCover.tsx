import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover } from '@/components/contacts/Cover';
import { COVER_HEIGHT } from '@/components/contacts/CoverControls';
import { Avatar } from '@/components/ui/Avatar';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useUserName } from '@/hooks/contacts/useUserName';
import { useUserProfile } from '@/hooks/contacts/useUserProfile';

interface MomentsCoverProps extends PropsWithChildren {
  userId: string;
  onUserPress: () => void;
}

/** A user's cover, name and avatar. `children` lie over the cover's top. */
export function MomentsCover({ userId, onUserPress, children }: MomentsCoverProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const user = useUserProfile(userId);
  const name = useUserName(userId);
  const height = COVER_HEIGHT + top;
  return (
    <View>
      <View className="-mb-12 bg-tile-slate" style={{ height }}>
        {user && <Cover user={user} height={height} />}
        {/* The scrim keeps white text readable on a bright photo. */}
        {user?.coverUrl && <View className="absolute inset-0 bg-black/30" />}
        {children}
      </View>
      <ContentColumn>
        <Pressable
          role="link"
          onPress={onUserPress}
          className="h-[70px] max-w-full flex-row gap-2.5 self-end pe-3.5 ps-4 active:opacity-80"
        >
          <Text
            variant="heading"
            weight="bold"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="mt-4 shrink"
          >
            {name}
          </Text>
          <View className="size-[70px] rounded-full bg-background p-[3px]">
            {user && <Avatar user={user} size={64} />}
          </View>
        </Pressable>
      </ContentColumn>
    </View>
  );
}
