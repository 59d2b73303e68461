import type { ComponentPropsWithRef, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

interface GridCellProps extends ComponentPropsWithRef<typeof View> {
  style: ViewStyle;
}

/** FlashList positions a cell with `left`, which the app does not swap in a right-to-left layout. */
export function GridCell({ style: { left, ...style }, ...props }: GridCellProps): ReactNode {
  return <View {...props} style={{ ...style, start: left }} />;
}
