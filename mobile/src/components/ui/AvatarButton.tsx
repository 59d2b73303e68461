import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from './Avatar';

interface AvatarButtonProps {
  user: UserProfile;
  size: number;
  role?: 'button' | 'link';
  label: string;
  onPress: () => void;
}

/** Its touch target extends 6 points beyond the avatar on each side. */
export function AvatarButton({ user, size, role = 'button', label, onPress }: AvatarButtonProps): ReactNode {
  return (
    <View className="-m-1.5 self-start p-1.5">
      <Avatar user={user} size={size} />
      <Pressable
        role={role}
        aria-label={label}
        onPress={onPress}
        className="absolute inset-0 rounded-full active:bg-icon/30"
      />
    </View>
  );
}
