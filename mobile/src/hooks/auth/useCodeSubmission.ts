import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '@/context/AppContext';
import type { CodeIntent } from '@/services/session/createAuthService';

export function useCodeSubmission(): UseMutationResult<void, Error, { intent: CodeIntent; code: string }> {
  const { auth } = useAppServices();
  return useMutation({ mutationFn: ({ intent, code }) => auth.submitCode(intent, code) });
}
