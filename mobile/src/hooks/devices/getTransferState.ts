import type {
  DeviceTransfer,
  DeviceTransferFailureReason,
  DeviceTransferProgress,
  DeviceTransferRole,
} from '@tern/protocol';

import type { Transfer } from '@/stores/fileStore';

/** A transfer's status in the detail that this device knows. */
export type TransferStage =
  | 'uploading'
  | 'downloading'
  | 'waitingForNetwork'
  | 'downloadFailed'
  | 'sourceUploading'
  | 'waitingForSource'
  | 'targetDownloading'
  | 'queued'
  | 'delivered'
  | 'received'
  | DeviceTransferFailureReason;

export interface TransferState {
  stage: TransferStage;
  /** Set while bytes are moving at either end. */
  transferredBytes?: number;
}

export type LocalProgress = Pick<Transfer, 'status' | 'transferredBytes'>;

interface TransferObservations {
  role: DeviceTransferRole;
  /** This device's upload or download of the file. */
  localProgress: LocalProgress;
  /** Another device's latest report. */
  remoteProgress?: DeviceTransferProgress;
}

function getLocalState({ role, localProgress }: TransferObservations): TransferState {
  if (localProgress.status === 'failed' && role === 'target') {
    return { stage: 'downloadFailed' };
  }
  const runningStage = role === 'source' ? 'uploading' : 'downloading';
  return {
    stage: localProgress.status === 'waiting' ? 'waitingForNetwork' : runningStage,
    transferredBytes: localProgress.transferredBytes,
  };
}

export function getTransferState(
  { status, failureReason }: Pick<DeviceTransfer, 'status' | 'failureReason'>,
  observations: TransferObservations,
): TransferState {
  const { role, remoteProgress } = observations;
  if (failureReason) {
    return { stage: failureReason };
  }
  if (status === 'delivered') {
    return { stage: role === 'target' ? 'received' : 'delivered' };
  }
  const isQueued = status === 'queued';
  if (role === (isQueued ? 'target' : 'source')) {
    return getLocalState(observations);
  }
  if (remoteProgress?.status === status) {
    return {
      stage: isQueued ? 'targetDownloading' : 'sourceUploading',
      transferredBytes: remoteProgress.transferredBytes,
    };
  }
  return { stage: isQueued ? 'queued' : 'waitingForSource' };
}
