import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';

const BACKGROUND_CLASSES = { neutral: 'bg-white/20', accept: 'bg-call-accept', end: 'bg-call-end' };

interface CallControlProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof BACKGROUND_CLASSES;
  /** Makes the control a switch. */
  isOn?: boolean;
  isLarge?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CallControl({
  icon,
  label,
  variant = 'neutral',
  isOn,
  isLarge = false,
  isDisabled = false,
  onPress,
}: CallControlProps): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-1 active:opacity-70"
    >
      <View className={`items-center gap-1.5 ${isDisabled ? 'opacity-40' : ''}`}>
        <View
          className={`aspect-square max-w-[92%] items-center justify-center rounded-full ${isLarge ? 'w-[76px]' : 'w-14'} ${isOn ? 'bg-white' : BACKGROUND_CLASSES[variant]}`}
        >
          <Icon name={icon} size={isLarge ? 34 : 26} color={isOn ? 'call-panel' : 'white'} />
        </View>
        <Text
          variant={isLarge ? 'preview' : 'subtitle'}
          color="white"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
