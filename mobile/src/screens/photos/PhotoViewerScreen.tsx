import { useState, type ReactNode } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { ScreenProps } from '@/navigation/routes';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { photos, initialIndex = 0 } = route.params;
  const [index, setIndex] = useState(initialIndex);
  return <PhotoViewer photos={photos} index={index} onIndexChange={setIndex} onClose={() => navigation.goBack()} />;
}
