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
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="size-11 items-center justify-center rounded-full border border-border bg-card shadow active:opacity-70"
      >
        <Icon name={icon} />
      </Pressable>
      <View pointerEvents="none" className="absolute inset-x-0 -top-3 items-center">
        {children}
      </View>
    </View>
  );
}
