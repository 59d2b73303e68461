import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PageSwipe } from '@/hooks/photos/usePageSwipe';
import type { PhotoPagerState } from '@/hooks/photos/usePhotoPager';
import { TAP_MAX_DISTANCE } from '@/hooks/photos/useZoom';

/** The vertical swipe distance at which the backdrop is transparent. */
const BACKDROP_FADE_DISTANCE = 500;

function Page({ index, swipe, children }: PropsWithChildren<{ index: number; swipe: PageSwipe }>): ReactNode {
  const { position, dismissOffset, pageStep } = swipe;
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageStep }, { translateY: dismissOffset.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

interface PhotoPagerProps {
  pager: PhotoPagerState;
  renderPage: (index: number) => ReactNode;
  onTap: () => void;
}

/** Fills the screen with one photo on black, and mounts its neighbours so that they load in advance. */
export function PhotoPager({
  pager: { index, pageCount, zoom, swipe },
  renderPage,
  onTap,
}: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const { dismissOffset } = swipe;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(dismissOffset.get()) / BACKDROP_FADE_DISTANCE),
  }));
  const singleTap = Gesture.Tap().maxDistance(TAP_MAX_DISTANCE).runOnJS(true).onStart(onTap);
  const gesture = Gesture.Race(
    Gesture.Simultaneous(zoom.pinch, zoom.pan, swipe.gesture),
    Gesture.Exclusive(zoom.doubleTap, singleTap),
  );
  const mountedIndexes = [index - 1, index, index + 1].filter((pageIndex) => pageIndex >= 0 && pageIndex < pageCount);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('photos.photoPosition', { position: index + 1, total: pageCount })}
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View className="flex-1 bg-black" />
        </Animated.View>
        <Animated.View testID="photo-zoom" pointerEvents="none" style={[StyleSheet.absoluteFill, zoom.style]}>
          {mountedIndexes.map((pageIndex) => (
            <Page key={pageIndex} index={pageIndex} swipe={swipe}>
              {renderPage(pageIndex)}
            </Page>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
