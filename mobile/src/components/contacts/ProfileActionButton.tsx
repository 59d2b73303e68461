import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';

interface ProfileActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** One of the equally wide tiles under a profile's name. */
export function ProfileActionButton({ icon, label, onPress }: ProfileActionButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-0.5 rounded-2xl bg-card px-1 py-2 active:opacity-70"
    >
      <Icon name={icon} color="link" />
      <Text
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        variant="subtitle"
        weight="medium"
        color="link"
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
