import { isVideo, type Attachment } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import type { Transfer } from '@/stores/fileStore';

import { useFileActions } from './useFileActions';
import { useLocalFile } from './useLocalFile';
import { useTransfer } from './useTransfer';

export interface FileControl {
  isLocal: boolean;
  /** A transfer that has not failed. */
  activeTransfer?: Transfer;
  hasDownloadFailed: boolean;
  /** Names what `handlePress` does. */
  label: string;
  /** Opens a local file, plays a video, and downloads any other file. */
  handlePress: () => void;
  /** Cancelling the upload of an unsent message deletes the message. */
  cancelTransfer: () => void;
}

export function useFileControl(attachment: Attachment): FileControl {
  const { t } = useTranslation();
  const actions = useFileActions();
  const transfer = useTransfer(attachment.id);
  const isLocal = useLocalFile(attachment) !== undefined;
  const canOpen = isLocal || isVideo(attachment);
  const openLabelKey = isVideo(attachment) ? 'files.playVideo' : 'files.openFile';

  return {
    isLocal,
    activeTransfer: transfer?.status === 'failed' ? undefined : transfer,
    hasDownloadFailed: transfer?.status === 'failed' && transfer.direction === 'download',
    label: t(canOpen ? openLabelKey : 'files.downloadFile', { fileName: attachment.fileName }),
    handlePress: () => (canOpen ? actions.openFile(attachment) : actions.downloadFile(attachment)),
    cancelTransfer: () => actions.cancelTransfer(attachment.id),
  };
}
