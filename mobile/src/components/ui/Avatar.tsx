import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { AVATAR_COLORS } from '@/theme/palettes';
import { pickByKey } from '@/utils/pickByKey';
import { getInitials } from '@/utils/text';

import { IconTile } from './IconTile';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  user: UserProfile;
  size?: number;
  isOnline?: boolean;
}

export function Avatar({ user, size = 48, isOnline = false }: AvatarProps): ReactNode {
  const getUserName = useGetUserName();
  if (user.isDeleted) {
    return <IconTile icon="person-off" color="tile-slate" size={size} isRound />;
  }
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View className="flex-1 overflow-hidden rounded-full">
        {/* Inset under a photo, where the colour would otherwise show through the antialiased edge. */}
        <View
          className={`flex-1 items-center justify-center rounded-full ${user.avatarUrl ? 'm-px' : ''}`}
          style={{ backgroundColor: pickByKey(AVATAR_COLORS, user.id) }}
        >
          <Text
            variant="inherit"
            weight="medium"
            color="white"
            allowFontScaling={false}
            style={{ fontSize: size * 0.38 }}
          >
            {getInitials(getUserName(user))}
          </Text>
        </View>
        {user.avatarUrl && <RemoteImage path={user.avatarUrl} />}
      </View>
      {isOnline && (
        <View className="absolute -bottom-px -end-px size-[15px] rounded-full border-2 border-background bg-online" />
      )}
    </View>
  );
}
