import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Credential } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/context/AppContext';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowToast } from '@/hooks/app/useToast';
import {
  runProtectedAction,
  submitAccountCode,
  type AccountCodeIntent,
  type ProtectedAction,
} from '@/services/account/accountActions';
import { checkCredential } from '@/services/api/account';

function useFinishAction(): (type: AccountCodeIntent['type']) => Promise<void> {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return async (type) => {
    showToast(t(`account.${type}.done`));
    if (type === 'deleteAccount') {
      await sessionManager.signOut();
    } else {
      navigation.popTo('EditProfile');
    }
  };
}

/** Sends a code and opens the screen where it is entered. A wrong `credential` is reported before any code is sent. */
export function useAccountCodeRequest(): (intent: AccountCodeIntent, credential: Credential) => Promise<void> {
  const { auth } = useAppServices();
  const { http } = useSession();
  const navigation = useAppNavigation();
  return async (intent, credential) => {
    await checkCredential(http, credential);
    await auth.requestCode(intent.address);
    navigation.navigate('EnterAccountCode', { intent });
  };
}

export function useAccountCodeSubmission(intent: AccountCodeIntent): UseMutationResult<void, Error, string> {
  const { auth } = useAppServices();
  const session = useSession();
  const finishAction = useFinishAction();
  return useMutation({
    async mutationFn(code: string) {
      await submitAccountCode(session, intent, code);
      auth.markCodeUsed(intent.address);
      await finishAction(intent.type);
    },
  });
}

interface ProtectedActionRequest {
  action: ProtectedAction;
  credential: Credential;
}

/** Runs the action at once with a password. With an address, it continues on the code screen. */
export function useProtectedAction(): UseMutationResult<void, Error, ProtectedActionRequest> {
  const session = useSession();
  const requestCode = useAccountCodeRequest();
  const finishAction = useFinishAction();
  return useMutation({
    async mutationFn({ action, credential }: ProtectedActionRequest) {
      if ('address' in credential) {
        await requestCode({ ...action, address: credential.address }, credential);
      } else {
        await runProtectedAction(session, action, credential);
        await finishAction(action.type);
      }
    },
  });
}
