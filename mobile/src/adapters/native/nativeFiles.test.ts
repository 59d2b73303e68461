import { getDocumentAsync } from 'expo-document-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFiles } from './nativeFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: nativeFiles.getUri('stored'), fileName: 'report.pdf', mimeType: 'application/pdf', sizeBytes: 1 };

beforeEach(async () => {
  jest.clearAllMocks();
  await nativeFiles.openDirectory();
  await nativeFiles.appendBytes('stored', Uint8Array.of(1));
});
afterEach(() => nativeFiles.deleteAllFiles());

it("shares a copy under the sender's file name", async () => {
  await nativeFiles.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), { mimeType: file.mimeType });
});

it('opens a file through the mechanism of its platform', async () => {
  await nativeFiles.openFile(file);

  expect(Platform.OS === 'android' ? startActivityAsync : shareAsync).toHaveBeenCalledTimes(1);
});

it.each([
  { granted: true, expectedResult: 'saved', expectedCalls: [[file.uri]] },
  { granted: false, expectedResult: 'denied', expectedCalls: [] },
])('reports $expectedResult when gallery access is $granted', async ({ granted, expectedResult, expectedCalls }) => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await nativeFiles.saveToGallery(file)).toBe(expectedResult);
  expect(jest.mocked(Asset).create.mock.calls).toEqual(expectedCalls);
});

it('describes a document whose provider reports no type or size', async () => {
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: 'file:///picked', name: 'notes' }] });

  expect(await nativeFiles.pickDocuments()).toEqual([
    { uri: 'file:///picked', fileName: 'notes', mimeType: 'application/octet-stream', sizeBytes: 0 },
  ]);
});
