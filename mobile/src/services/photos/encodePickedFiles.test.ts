import { createFakePhotoPicker } from '@tern/dev/mobile/createFakePhotoPicker';

import { encodePickedFiles } from './encodePickedFiles';

const PHOTO = { uri: 'photo', fileName: 'IMG_1.2.HEIC', mimeType: 'image/heic', sizeBytes: 9 };
const VIDEO = { uri: 'video', fileName: 'clip.mov', mimeType: 'video/quicktime', sizeBytes: 9 };

it('turns a HEIC photo into a JPEG', async () => {
  const { files } = await encodePickedFiles(createFakePhotoPicker(), [PHOTO], 2560);

  expect(files).toMatchObject([{ fileName: 'IMG_1.2.jpg', mimeType: 'image/jpeg', width: 2560 }]);
});

it('keeps the other files when a photo cannot be decoded', async () => {
  const photoPicker = createFakePhotoPicker({ encodePhoto: () => Promise.reject(new Error('Corrupt image')) });

  expect(await encodePickedFiles(photoPicker, [PHOTO, VIDEO], 2560)).toEqual({ files: [VIDEO], unreadableCount: 1 });
});
