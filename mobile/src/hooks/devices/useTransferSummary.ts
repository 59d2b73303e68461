import { getAttachmentPath, getTransferRole, type Attachment, type DeviceTransfer } from '@tern/protocol';
import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useServerNow } from '@/hooks/app/useTime';
import { useLocalFile } from '@/hooks/files/useLocalFile';
import { useTransfer } from '@/hooks/files/useTransfer';
import { formatFileSize } from '@/i18n/formatFileSize';

import { getTransferState, type LocalProgress, type TransferStage } from './getTransferState';

export interface TransferSummary {
  stage: TransferStage;
  statusText: string;
  /** From 0 to 1, while bytes are moving. */
  progress?: number;
  canOpen: boolean;
  canRetry: boolean;
}

/** Also covers the moments before the file service has started and after it has finished. */
function useLocalProgress({ id, sizeBytes }: Attachment): LocalProgress {
  const fileStore = useSession().transfers.store;
  const isComplete = useStore(fileStore, (state) => state.files[getAttachmentPath(id)]?.status === 'complete');
  const isOnline = useConnectionStatus() === 'online';
  return useTransfer(id) ?? { status: isOnline ? 'running' : 'waiting', transferredBytes: isComplete ? sizeBytes : 0 };
}

export function useTransferSummary(transfer: DeviceTransfer): TransferSummary {
  const { id, attachment, status } = transfer;
  const { t } = useTranslation();
  const { credentials, deviceTransfers } = useSession();
  const now = useServerNow();
  const hasLocalFile = useLocalFile(attachment) !== undefined;
  const role = getTransferRole(transfer, credentials.deviceId);
  const { stage, transferredBytes } = getTransferState(transfer, {
    role,
    localProgress: useLocalProgress(attachment),
    remoteProgress: useStore(deviceTransfers.progressStore, (state) => state[id]),
  });
  const fraction = Math.min(1, (transferredBytes ?? transfer.failedAtBytes) / attachment.sizeBytes);
  const textKey = stage === 'upload_failed' && fraction === 0 ? 'uploadNotStarted' : stage;
  const canUploadAgain = role === 'source' && status === 'failed' && stage !== 'signed_out' && hasLocalFile;

  return {
    stage,
    statusText: t(`devices.transfers.stages.${textKey}`, {
      source: transfer.fromDeviceName,
      target: transfer.toDeviceName,
      size: formatFileSize(t, attachment.sizeBytes),
      transferred: formatFileSize(t, transferredBytes ?? 0),
      percentage: Math.round(fraction * 100),
      count: Math.max(1, Math.round((transfer.expiresAt - now) / millisecondsInDay)),
    }),
    progress: transferredBytes === undefined ? undefined : fraction,
    canOpen: hasLocalFile || status === 'delivered',
    canRetry: stage === 'downloadFailed' || canUploadAgain,
  };
}
