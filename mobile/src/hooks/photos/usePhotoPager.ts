import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { fitInside, type Size } from '@/utils/imageSize';

import { usePageSwipe, type PageSwipe } from './usePageSwipe';
import { useZoom, type Zoom } from './useZoom';

const PAGE_GAP = 20;

interface PhotoPagerOptions {
  photos: Partial<Size>[];
  index: number;
  onIndexChange: (index: number) => void;
  onDismiss?: () => void;
}

export interface PhotoPagerState {
  index: number;
  pageCount: number;
  zoom: Zoom;
  swipe: PageSwipe;
  selectPage: (index: number) => void;
}

/** The state of a full-screen PhotoPager. */
export function usePhotoPager({ photos, index, onIndexChange, onDismiss }: PhotoPagerOptions): PhotoPagerState {
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const pageCount = photos.length;
  const zoom = useZoom(viewport, fitInside(photos[index] ?? {}, viewport));
  const swipe = usePageSwipe({
    index,
    pageCount,
    pageWidth: width + PAGE_GAP,
    zoomScale: zoom.scale,
    onIndexChange,
    onDismiss,
  });

  function selectPage(selectedIndex: number): void {
    zoom.resetZoom();
    onIndexChange(selectedIndex);
  }
  return { index, pageCount, zoom, swipe, selectPage };
}
