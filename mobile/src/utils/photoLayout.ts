import { clamp, range } from 'es-toolkit';

import type { Size } from './imageSize';

export const PHOTO_GAP = 2;
const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 2.4;
/** Relative to the available width. */
const SINGLE_PHOTO_MAX_HEIGHT = 1.2;
const FEATURED_PHOTO_WIDTH = 0.62;

/** The number of photos in each row, by the number of photos. */
const ROW_LENGTHS: Record<number, number[]> = {
  2: [2],
  4: [2, 2],
  5: [2, 3],
  6: [3, 3],
  7: [2, 2, 3],
  8: [2, 3, 3],
  9: [3, 3, 3],
};

export interface PhotoFrame extends Size {
  start: number;
  top: number;
}

export interface PhotoLayout extends Size {
  frames: PhotoFrame[];
}

function layOutSinglePhoto({ width = 1, height = 1 }: Partial<Size>, maxWidth: number): PhotoLayout {
  const aspectRatio = clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const frameWidth = Math.round(maxWidth * Math.min(1, SINGLE_PHOTO_MAX_HEIGHT * aspectRatio));
  const size = { width: frameWidth, height: Math.round(frameWidth / aspectRatio) };
  return { ...size, frames: [{ ...size, start: 0, top: 0 }] };
}

/** One large photo beside two small ones. */
function layOutThreePhotos(width: number): PhotoLayout {
  const height = Math.round(width * FEATURED_PHOTO_WIDTH);
  const smallFrame = { start: height + PHOTO_GAP, width: width - height - PHOTO_GAP, height: (height - PHOTO_GAP) / 2 };
  const frames = [
    { start: 0, top: 0, width: height, height },
    { ...smallFrame, top: 0 },
    { ...smallFrame, top: smallFrame.height + PHOTO_GAP },
  ];
  return { width, height, frames };
}

function layOutRows(rowLengths: number[], width: number): PhotoLayout {
  const frames: PhotoFrame[] = [];
  let top = 0;
  for (const rowLength of rowLengths) {
    const frameWidth = (width - PHOTO_GAP * (rowLength - 1)) / rowLength;
    // The grid is never taller than it is wide.
    const height = Math.floor(Math.min(frameWidth, (width + PHOTO_GAP) / rowLengths.length - PHOTO_GAP));
    for (const columnIndex of range(rowLength)) {
      frames.push({ start: columnIndex * (frameWidth + PHOTO_GAP), top, width: frameWidth, height });
    }
    top += height + PHOTO_GAP;
  }
  return { width, height: top - PHOTO_GAP, frames };
}

/** Arranges 1 to 9 photos. It needs only their stored sizes, so nothing moves when they load. */
export function computePhotoLayout(photos: Partial<Size>[], maxWidth: number): PhotoLayout {
  if (photos.length === 3) {
    return layOutThreePhotos(maxWidth);
  }
  const rowLengths = ROW_LENGTHS[photos.length];
  return rowLengths ? layOutRows(rowLengths, maxWidth) : layOutSinglePhoto(photos[0] ?? {}, maxWidth);
}
