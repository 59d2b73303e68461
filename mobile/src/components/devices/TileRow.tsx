import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface TileRowProps extends PropsWithChildren {
  tile: ReactNode;
  /** Part of the row's own touch target. */
  trailing?: ReactNode;
  /** Separate controls, kept outside the row's touch target so that a screen reader reaches them. */
  actions: ReactNode;
  onPress: () => void;
}

/** The layout of a device or a transfer inside a card. */
export function TileRow({ tile, trailing, actions, onPress, children }: TileRowProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={onPress}
        className={`min-h-[72px] flex-1 flex-row items-center gap-3 py-2 ps-4 active:opacity-60 ${actions ? 'pe-1' : 'pe-4'}`}
      >
        {tile}
        <View className="flex-1 items-start">{children}</View>
        {trailing}
      </Pressable>
      {actions && <View className="flex-row items-center pe-1">{actions}</View>}
    </View>
  );
}
