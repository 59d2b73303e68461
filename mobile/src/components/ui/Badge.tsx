import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  count: number;
  /** What a screen reader says instead of the bare number. */
  label: string;
  isMuted?: boolean;
}

/** Renders nothing for a count of 0. */
export function Badge({ count, label, isMuted = false }: BadgeProps): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={label}
      className={`h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${isMuted ? 'bg-tile-slate' : 'bg-badge'}`}
    >
      <Text variant="caption" weight="bold" color="white" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
