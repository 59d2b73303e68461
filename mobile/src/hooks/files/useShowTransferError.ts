import { useCallback } from 'react';

import { TransferCancelledError } from '@/services/transfers/TransferCancelledError';

import { useShowError } from '../app/useToast';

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
