import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const spacerStyle = useAnimatedStyle(() => ({ width: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 justify-center active:opacity-70"
    >
      <View className={`h-[30px] w-[50px] flex-row rounded-full p-0.5 ${value ? 'bg-tile-green' : 'bg-tile-slate/50'}`}>
        <Animated.View style={spacerStyle} />
        <View className="size-[26px] rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
