import { createVideoPlayer } from 'expo-video';

import { inspectNativeVideo } from './inspectNativeVideo';

const mockImage = { saveAsync: async () => ({ uri: 'file:///frame.webp', width: 280, height: 158, base64: 'AAAA' }) };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ renderAsync: async () => mockImage }) },
  SaveFormat: {},
}));

function mockPlayer(status: string) {
  const player = {
    duration: 12.3456,
    addListener: jest.fn((_eventName, listener) => listener({ status })),
    generateThumbnailsAsync: async () => [{}],
    release: jest.fn(),
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  return player;
}

it('describes a video by its duration and first frame', async () => {
  mockPlayer('readyToPlay');

  expect(await inspectNativeVideo('file:///video.mp4')).toEqual({
    width: 280,
    height: 158,
    durationMs: 12_346,
    placeholder: 'data:image/webp;base64,AAAA',
  });
});

it('releases the player of a video that does not load', async () => {
  const player = mockPlayer('error');

  await expect(inspectNativeVideo('file:///video.mkv')).rejects.toThrow('did not load');

  expect(player.release).toHaveBeenCalled();
});
