import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

interface JumpButtonProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A round button over the message list. `children` are its badge. */
export function JumpButton({ icon, label, onPress, children }: JumpButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="size-11 items-center justify-center rounded-full border border-border bg-card shadow active:opacity-70"
    >
      <Icon name={icon} />
      <View className="absolute -top-3">{children}</View>
    </Pressable>
  );
}
