import { createImage } from '@tern/dev/server/testing/attachments';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { encodePhoto } from './encodePhoto';

it.each([
  [
    { width: 4000, height: 1000 },
    { width: 2560, height: 640 },
  ],
  [
    { width: 30, height: 40 },
    { width: 30, height: 40 },
  ],
])('stores a photo of %j at %j', async (size, expectedSize) => {
  expect(await encodePhoto(await createImage(size))).toMatchObject(expectedSize);
});

it.each(['full', 'thumbnail'] as const)('turns the %s copy upright', async (variant) => {
  const sidewaysImage = await sharp(await createImage({ width: 64, height: 48 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const photo = await encodePhoto(sidewaysImage);

  expect(await sharp(photo[variant]).metadata()).toMatchObject({ width: 48, height: 64 });
});

it.each(['full', 'thumbnail'] as const)('removes the location from the %s copy', async (variant) => {
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  const taggedImage = await sharp(await createImage())
    .withExif({ IFD3: location })
    .toBuffer();

  const photo = await encodePhoto(taggedImage);

  expect((await sharp(photo[variant]).metadata()).exif).toBeUndefined();
});

it('refuses more than 50 megapixels', async () => {
  const image = await createImage({ width: 7100, height: 7100 });

  await expect(encodePhoto(image)).rejects.toMatchObject({ code: 'image_too_large' });
});

it('accepts a JPEG with padding between its segments', async () => {
  const image = await createImage({ width: 64, height: 48 });
  const scanIndex = image.indexOf(Buffer.from([0xff, 0xda]));
  const paddedImage = Buffer.concat([image.subarray(0, scanIndex), Buffer.alloc(2), image.subarray(scanIndex)]);

  expect(await encodePhoto(paddedImage)).toMatchObject({ width: 64, height: 48 });
});
