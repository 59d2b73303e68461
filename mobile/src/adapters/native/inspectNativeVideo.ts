import { withTimeout } from 'es-toolkit';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { VIDEO_PLACEHOLDER_MAX_EDGE, VIDEO_PLACEHOLDER_QUALITY, type VideoDescription } from '../Files';

const LOAD_TIMEOUT_MS = 5000;

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`The video did not load: ${error?.message}`));
      }
    });
  });
}

export async function inspectNativeVideo(uri: string): Promise<VideoDescription> {
  const player = createVideoPlayer(uri);
  try {
    await withTimeout(() => waitUntilReady(player), LOAD_TIMEOUT_MS);
    const maxEdge = VIDEO_PLACEHOLDER_MAX_EDGE;
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: maxEdge, maxHeight: maxEdge });
    if (!frame) {
      throw new Error('The video has no frame at time 0');
    }
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const result = await image.saveAsync({
      base64: true,
      format: SaveFormat.WEBP,
      compress: VIDEO_PLACEHOLDER_QUALITY,
    });
    new File(result.uri).delete();
    return {
      width: result.width,
      height: result.height,
      durationMs: Math.round(player.duration * 1000),
      placeholder: `data:image/webp;base64,${result.base64}`,
    };
  } finally {
    player.release();
  }
}
