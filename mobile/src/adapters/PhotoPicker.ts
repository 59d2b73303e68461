import type { LocalFile } from './Files';

export interface PickerOptions {
  maxCount: number;
  /** Also offers the library's videos. */
  includesVideos?: boolean;
  /** Lets the user crop a single photo to a square, as for an avatar. */
  isSquare?: boolean;
}

export type EncodedPhoto = Required<Pick<LocalFile, 'uri' | 'sizeBytes' | 'width' | 'height'>>;

/** The system's photo library and camera. Both resolve with the original files, or with none if the user cancels. */
export interface PhotoPicker {
  pickFromLibrary: (options: PickerOptions) => Promise<LocalFile[]>;
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: (options: PickerOptions) => Promise<LocalFile[]>;
  /**
   * Replaces the picked file at `uri` with an upright JPEG without metadata, whose long edge is at most `maxEdge`.
   * Rejects for a corrupt image.
   */
  encodePhoto: (uri: string, maxEdge: number) => Promise<EncodedPhoto>;
}

export const JPEG_QUALITY = 0.85;
