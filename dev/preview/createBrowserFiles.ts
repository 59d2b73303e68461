import {
  VIDEO_PLACEHOLDER_MAX_EDGE,
  VIDEO_PLACEHOLDER_QUALITY,
  type Files,
  type LocalFile,
  type VideoDescription,
} from '@/adapters/Files';

import { chooseBrowserFiles } from './chooseBrowserFiles';
import { createBrowserFileDirectory } from './createBrowserFileDirectory';

/** A browser download stands in for opening, sharing and saving. */
async function downloadFile({ uri, fileName }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function inspectVideo(uri: string): Promise<VideoDescription> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true, currentTime: 0.001 });
  await new Promise((resolve, reject) => {
    video.addEventListener('seeked', resolve);
    video.addEventListener('error', () => reject(new Error(`The video did not load: ${video.error?.message}`)));
  });
  const scale = VIDEO_PLACEHOLDER_MAX_EDGE / Math.max(video.videoWidth, video.videoHeight);
  const size = { width: Math.round(video.videoWidth * scale), height: Math.round(video.videoHeight * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0, size.width, size.height);
  return {
    ...size,
    durationMs: Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : undefined,
    placeholder: canvas.toDataURL('image/webp', VIDEO_PLACEHOLDER_QUALITY),
  };
}

export function createBrowserFiles(deviceKey: string): Files {
  return {
    ...createBrowserFileDirectory(deviceKey),
    async pickDocuments() {
      const files = await chooseBrowserFiles({ multiple: true });
      return files.map((file) => ({
        uri: URL.createObjectURL(file),
        fileName: file.name,
        mimeType: file.type,
        sizeBytes: file.size,
      }));
    },
    inspectVideo,
    openFile: downloadFile,
    shareFile: downloadFile,
    saveToGallery: (file) => downloadFile(file).then(() => 'saved'),
  };
}
