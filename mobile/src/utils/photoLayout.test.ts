import { range, sumBy } from 'es-toolkit';

import { computePhotoLayout, PHOTO_GAP } from './photoLayout';

function getAreaWithGap({ width, height }: { width: number; height: number }) {
  return (width + PHOTO_GAP) * (height + PHOTO_GAP);
}

it.each(range(1, 10))('fills the grid exactly with %i photos', (photoCount) => {
  const layout = computePhotoLayout(
    range(photoCount).map(() => ({ width: 400, height: 300 })),
    270,
  );

  expect(layout.frames).toHaveLength(photoCount);
  expect(sumBy(layout.frames, getAreaWithGap)).toBeCloseTo(getAreaWithGap(layout));
});

it.each([
  { photo: { width: 400, height: 300 }, expectedSize: { width: 240, height: 180 } },
  { photo: { width: 300, height: 400 }, expectedSize: { width: 216, height: 288 } },
  { photo: { width: 2560, height: 10 }, expectedSize: { width: 240, height: 100 } },
  { photo: { width: 10, height: 2560 }, expectedSize: { width: 173, height: 288 } },
])('reserves $expectedSize for one photo of $photo', ({ photo, expectedSize }) => {
  expect(computePhotoLayout([photo], 240)).toMatchObject(expectedSize);
});
