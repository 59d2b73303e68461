import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import type { CodeIntent } from '@/services/session/createAuthService';

/** Sends a code to the intent's address, then opens the screen where it is entered. */
export function useCodeRequest(): UseMutationResult<void, Error, CodeIntent> {
  const { auth } = useAppServices();
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: (intent: CodeIntent) => auth.requestCode(intent.address),
    onSuccess: (_result, intent) => navigation.navigate('EnterCode', { intent }),
  });
}
