import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useErrorText } from '@/hooks/app/useErrorText';
import type { AuthForm } from '@/hooks/auth/AuthForm';

import { credentialInputSchema } from './credentialInput';
import { useProtectedAction } from './useAccountActions';

const deleteAccountFormSchema = z.object({ credential: credentialInputSchema });

export function useDeleteAccountForm(): AuthForm<typeof deleteAccountFormSchema> {
  const form = useForm({
    resolver: zodResolver(deleteAccountFormSchema),
    defaultValues: { credential: { password: '' } },
  });
  const deletion = useProtectedAction();
  const submitForm = form.handleSubmit(({ credential }) =>
    deletion.mutate({ action: { type: 'deleteAccount' }, credential }),
  );
  return {
    form,
    submitForm: () => void submitForm(),
    isSubmitting: deletion.isPending,
    errorText: useErrorText(deletion.error),
  };
}
