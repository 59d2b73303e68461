import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DeviceTransfer } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { useFileActions } from '@/hooks/files/useFileActions';

export function useDeviceTransfers(): UseQueryResult<DeviceTransfer[]> {
  return useQuery(useSession().deviceTransfers.listQuery);
}

interface DeviceTransferActions {
  openTransfer: () => void;
  cancelTransfer: () => void;
  retryTransfer: () => void;
  deleteTransfer: () => void;
}

export function useDeviceTransferActions(transfer: DeviceTransfer): DeviceTransferActions {
  const { deviceTransfers } = useSession();
  const navigation = useAppNavigation();
  const { openFile } = useFileActions();
  const showError = useShowError();
  const { attachment } = transfer;
  return {
    openTransfer: () =>
      attachment.kind === 'photo' ? navigation.navigate('PhotoViewer', { photos: [attachment] }) : openFile(attachment),
    cancelTransfer: () => void deviceTransfers.cancelTransfer(transfer).catch(showError),
    retryTransfer: () => void deviceTransfers.retryTransfer(transfer).catch(showError),
    deleteTransfer: () => void deviceTransfers.deleteTransfer(transfer).catch(showError),
  };
}
