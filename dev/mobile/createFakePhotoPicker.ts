import type { PhotoPicker } from '@/adapters/PhotoPicker';

/** Without `overrides`, the user allows the camera and cancels every picker. */
export function createFakePhotoPicker(overrides: Partial<PhotoPicker> = {}): PhotoPicker {
  return {
    pickFromLibrary: async () => [],
    requestCameraPermission: async () => true,
    takePhoto: async () => [],
    encodePhoto: async (uri, maxEdge) => ({ uri, sizeBytes: 1, width: maxEdge, height: maxEdge }),
    ...overrides,
  };
}
