import { DEFAULT_MIME_TYPE } from '@tern/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, LocalFile } from '../Files';
import { inspectNativeVideo } from './inspectNativeVideo';
import { exportFile, nativeFileDirectory } from './nativeFileDirectory';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile(file: LocalFile): Promise<void> {
  await shareAsync((await exportFile(file)).uri, { mimeType: file.mimeType });
}

async function startViewActivity(file: LocalFile): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: (await exportFile(file)).contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const nativeFiles: Files = {
  ...nativeFileDirectory,
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? DEFAULT_MIME_TYPE,
      sizeBytes: size ?? 0,
    }));
  },
  inspectVideo: inspectNativeVideo,
  openFile: Platform.OS === 'android' ? startViewActivity : shareFile,
  shareFile,
  async saveToGallery({ uri }) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly)).granted) {
      return 'denied';
    }
    await Asset.create(uri);
    return 'saved';
  },
};
