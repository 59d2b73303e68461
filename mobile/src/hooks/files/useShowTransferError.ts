import { useCallback } from 'react';

import { useShowError } from '@/hooks/app/useToast';
import { TransferCancelledError } from '@/services/transfers/TransferCancelledError';

/** Like `useShowError`, but a cancellation is not an error. */
export function useShowTransferError(): (error: Error) => void {
  const showError = useShowError();
  return useCallback(
    (error) => {
      if (!(error instanceof TransferCancelledError)) {
        showError(error);
      }
    },
    [showError],
  );
}
