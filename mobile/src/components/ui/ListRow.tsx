import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type PressableProps } from 'react-native';

import { Text, COMPACT_MAX_FONT_SCALE } from './Text';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onLongPress'> {
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Part of the row's own touch target, such as a badge or a check mark. */
  trailing?: ReactNode;
  /** Separate controls, kept outside the row's touch target so that a screen reader reaches them. */
  actions?: ReactNode;
  onPress: () => void;
}

export function ListRow({ leading, title, subtitle, trailing, actions, ...pressableProps }: ListRowProps): ReactNode {
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  return (
    <View className="flex-row">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 ps-4 active:bg-input-background"
        {...pressableProps}
      >
        {leading}
        <View
          className={`flex-1 flex-row items-center gap-3 self-stretch border-b border-border py-2 ${subtitle ? 'min-h-16' : 'min-h-[60px]'} ${actions ? 'pe-1' : 'pe-4'}`}
        >
          <View className="flex-1 items-start">
            <Text weight="medium" numberOfLines={hasLargeText ? 2 : 1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="preview" color="text-secondary" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </View>
      </Pressable>
      {actions && <View className="flex-row items-center gap-1 border-b border-border pe-4">{actions}</View>}
    </View>
  );
}
