import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Switch } from './Switch';
import { Text, COMPACT_MAX_FONT_SCALE } from './Text';

/** A labelled switch in the shape of a text field. */
export function SwitchField(props: ComponentProps<typeof Switch>): ReactNode {
  return (
    <View className="min-h-[56px] flex-row items-center gap-3 rounded-xl bg-input-background px-4 py-1.5">
      <Text aria-hidden className="flex-1" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {props.label}
      </Text>
      <Switch {...props} />
    </View>
  );
}
