import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from './Text';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-input-background">
      {segments.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'link' : 'text-secondary';
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[10px] border ${isSelected ? 'border-border bg-selected-segment' : 'border-input-background'}`}
            >
              {icon && <Icon name={icon} size={18} color={color} />}
              <Text
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                variant="preview"
                weight="medium"
                color={color}
                numberOfLines={1}
                className="shrink"
              >
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
