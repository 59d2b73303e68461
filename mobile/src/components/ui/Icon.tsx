import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme, type ColorName } from '@/theme/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 24, color = 'icon' }: IconProps): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
