import { useMutation } from '@tanstack/react-query';
import { PHOTO_MAX_EDGE } from '@tern/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/Files';
import type { PickerOptions } from '@/adapters/PhotoPicker';
import { useAdapters } from '@/context/AppContext';
import { useShowError, useShowToast } from '@/hooks/app/useToast';
import { encodePickedFiles } from '@/services/photos/encodePickedFiles';

export type PhotoSource = 'library' | 'camera';

interface PhotoPickerOptions extends PickerOptions {
  /** The longest edge of a picked photo, in pixels. */
  maxEdge?: number;
  /** Receives at least one file. A rejection is shown in a toast. */
  onPick: (files: [LocalFile, ...LocalFile[]]) => unknown;
}

export interface PhotoPickerControl {
  pickPhotos: (source: PhotoSource) => void;
  /** True from opening the picker until `onPick` has finished. */
  isPicking: boolean;
  /** Shown by CameraDeniedDialog. */
  isCameraDenied: boolean;
  closeCameraDenied: () => void;
}

export function usePhotoPicker({
  maxEdge = PHOTO_MAX_EDGE,
  onPick,
  ...options
}: PhotoPickerOptions): PhotoPickerControl {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const showToast = useShowToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhoto(): Promise<LocalFile[]> {
    const isGranted = await photoPicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto(options) : [];
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const { maxCount } = options;
    const pickedFiles = await (source === 'camera' ? takePhoto() : photoPicker.pickFromLibrary(options));
    // The picker of older Android versions ignores the limit.
    const { files, unreadableCount } = await encodePickedFiles(photoPicker, pickedFiles.slice(0, maxCount), maxEdge);
    if (unreadableCount > 0) {
      showToast(t('photos.unreadable', { count: unreadableCount }));
    } else if (pickedFiles.length > maxCount) {
      showToast(t('photos.tooMany', { count: maxCount }));
    }

    const [firstFile, ...otherFiles] = files;
    if (firstFile) {
      await onPick([firstFile, ...otherFiles]);
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: pickPhotos, onError: useShowError() });
  return {
    pickPhotos: mutate,
    isPicking: isPending,
    isCameraDenied,
    closeCameraDenied: () => setIsCameraDenied(false),
  };
}
