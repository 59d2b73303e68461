import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useImageSource } from '@/hooks/app/useImageSource';

/** Fills its parent with the image at `path` on the API. */
export function RemoteImage({ path }: { path: string }): ReactNode {
  return (
    <Image
      source={useImageSource(path)}
      recyclingKey={path}
      cachePolicy="memory-disk"
      contentFit="cover"
      alt=""
      style={StyleSheet.absoluteFill}
    />
  );
}
