import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PhotoPagerState } from '@/hooks/photos/usePhotoPager';

// Seven targets of 44 points fit the narrowest phone.
const MAX_THUMBNAIL_COUNT = 7;

interface ThumbnailStripProps {
  pager: PhotoPagerState;
  renderThumbnail: (index: number) => ReactNode;
}

/** The photos around the current one. It is also the alternative to swiping. */
export function ThumbnailStrip({
  pager: { index, pageCount, selectPage },
  renderThumbnail,
}: ThumbnailStripProps): ReactNode {
  const { t } = useTranslation();
  if (pageCount < 2) {
    return null;
  }
  const thumbnailCount = Math.min(pageCount, MAX_THUMBNAIL_COUNT);
  const firstIndex = clamp(index - Math.floor(thumbnailCount / 2), 0, pageCount - thumbnailCount);
  return (
    <View role="tablist" className="flex-row justify-center pt-2">
      {range(firstIndex, firstIndex + thumbnailCount).map((thumbnailIndex) => (
        <Pressable
          key={thumbnailIndex}
          role="tab"
          aria-label={t('photos.photoPosition', { position: thumbnailIndex + 1, total: pageCount })}
          aria-selected={thumbnailIndex === index}
          onPress={() => selectPage(thumbnailIndex)}
          className={`h-[52px] w-11 rounded-[10px] border-2 p-px active:opacity-70 ${thumbnailIndex === index ? 'border-white' : 'border-transparent'}`}
        >
          <View className="flex-1 overflow-hidden rounded-[7px] bg-white/10">{renderThumbnail(thumbnailIndex)}</View>
        </Pressable>
      ))}
    </View>
  );
}
