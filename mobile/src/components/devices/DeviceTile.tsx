import type { DeviceDescription } from '@tern/protocol';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';

const TILES = {
  ios: {
    phone: { icon: 'phone-iphone', color: 'tile-blue' },
    tablet: { icon: 'tablet-mac', color: 'tile-indigo' },
  },
  android: {
    phone: { icon: 'phone-android', color: 'tile-teal' },
    tablet: { icon: 'tablet-android', color: 'tile-cyan' },
  },
} as const;

export function DeviceTile({ device, size = 44 }: { device: DeviceDescription; size?: number }): ReactNode {
  return <IconTile {...TILES[device.platform][device.isTablet ? 'tablet' : 'phone']} size={size} />;
}
