import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useLayoutDirection } from '@/i18n/LanguageContext';
import { useTheme, type ColorName } from '@/theme/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

/** Icons that point along the reading direction. Clocks, check marks and media controls are not mirrored. */
const DIRECTIONAL_ICONS = new Set<IconName>([
  'arrow-back',
  'backspace',
  'chat',
  'chevron-right',
  'label',
  'logout',
  'open-in-new',
  'reply',
  'send',
  'shortcut',
  'undo',
]);
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 24, color = 'icon' }: IconProps): ReactNode {
  const style = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICONS.has(name) ? MIRRORED_STYLE : undefined;
  return <MaterialIcons aria-hidden style={style} name={name} size={size} color={useTheme().colors[color]} />;
}
