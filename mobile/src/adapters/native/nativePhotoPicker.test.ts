import { File, Paths, type Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function createFile(directory: Directory, name: string) {
  const file = new File(directory, name);
  file.create({ intermediates: true });
  file.write(new Uint8Array(900));
  return file;
}

function mockManipulator(size: { width: number; height: number }) {
  const image = { ...size, saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///saved.jpg' }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

it('resolves with no files when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickFromLibrary({ maxCount: 9 })).toEqual([]);
});

it('describes a video for which the picker reports no name or type', async () => {
  const asset = { uri: createFile(Paths.cache, 'picked.mov').uri, type: 'video', width: 0, height: 0 } as const;
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativePhotoPicker.pickFromLibrary({ maxCount: 9, includesVideos: true })).toEqual([
    { uri: asset.uri, fileName: 'picked.mov', mimeType: 'video/mp4', sizeBytes: 900 },
  ]);
});

it.each([
  { size: { width: 3000, height: 4000 }, expectedSize: { width: 1500, height: 2000 } },
  { size: { width: 640, height: 480 }, expectedSize: { width: 640, height: 480 } },
])('encodes a photo of $size at $expectedSize', async ({ size, expectedSize }) => {
  const { context } = mockManipulator(size);

  await nativePhotoPicker.encodePhoto('file:///photo.heic', 2000);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it.each([
  { directoryName: 'cache', expectedExists: false },
  { directoryName: 'document', expectedExists: true },
] as const)(
  'deletes an encoded original only from the cache: $directoryName',
  async ({ directoryName, expectedExists }) => {
    mockManipulator({ width: 640, height: 480 });
    const original = createFile(Paths[directoryName], 'photo.heic');

    await nativePhotoPicker.encodePhoto(original.uri, 2000);

    expect(original.exists).toBe(expectedExists);
  },
);

it('releases both decoded images when saving fails', async () => {
  const { image } = mockManipulator({ width: 640, height: 480 });
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(nativePhotoPicker.encodePhoto('file:///photo.heic', 2000)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalledTimes(2);
});
