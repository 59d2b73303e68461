import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, color, size = 32, isRound = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / (isRound ? 2 : 4), backgroundColor: colors[color] }}
    >
      <Icon name={icon} size={Math.max(20, size / 2)} color="white" />
    </View>
  );
}
