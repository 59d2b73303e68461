import { isVideo, type Attachment } from '@tern/protocol';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/Files';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowToast } from '@/hooks/app/useToast';

import { useShowTransferError } from './useShowTransferError';

/** Downloads the attachment first if it is not on the phone, and shows a failure in a toast. */
type FileAction = (attachment: Attachment) => void;

export interface FileActions {
  downloadFile: FileAction;
  /** Plays a video in the app, and hands any other file to the system. */
  openFile: FileAction;
  shareFile: FileAction;
  saveToGallery: FileAction;
  cancelTransfer: (attachmentId: string) => void;
  /** Render GalleryDeniedDialog while this is true. */
  isGalleryDenied: boolean;
  closeGalleryDenied: () => void;
}

export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const { adapters, transfers } = useSession();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const showTransferError = useShowTransferError();
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  function runAfterDownload(attachment: Attachment, action: (file: LocalFile) => Promise<void> | void): void {
    transfers.downloadAttachment(attachment).then(action).catch(showTransferError);
  }

  async function saveFile(file: LocalFile): Promise<void> {
    if ((await adapters.files.saveToGallery(file)) === 'saved') {
      showToast(t('files.saved'));
    } else {
      setIsGalleryDenied(true);
    }
  }

  function openFile(attachment: Attachment): void {
    if (isVideo(attachment)) {
      navigation.navigate('VideoPlayer', { attachment });
    } else {
      runAfterDownload(attachment, (file) =>
        adapters.files.openFile(file).catch(() => showToast(t('files.cannotOpen'))),
      );
    }
  }

  return {
    downloadFile: (attachment) => runAfterDownload(attachment, noop),
    openFile,
    shareFile: (attachment) => runAfterDownload(attachment, adapters.files.shareFile),
    saveToGallery: (attachment) => runAfterDownload(attachment, saveFile),
    cancelTransfer: transfers.cancelTransfer,
    isGalleryDenied,
    closeGalleryDenied: () => setIsGalleryDenied(false),
  };
}
