import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@tern/protocol';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useErrorText } from '@/hooks/app/useErrorText';
import type { AuthForm } from '@/hooks/auth/AuthForm';

import { credentialInputSchema } from './credentialInput';
import { useProtectedAction } from './useAccountActions';

const changePasswordFormSchema = z.object({ credential: credentialInputSchema, newPassword: newPasswordSchema });

export function useChangePasswordForm(): AuthForm<typeof changePasswordFormSchema> {
  const form = useForm({
    resolver: zodResolver(changePasswordFormSchema),
    defaultValues: { credential: { password: '' }, newPassword: '' },
  });
  const change = useProtectedAction();
  const submitForm = form.handleSubmit(({ credential, newPassword }) =>
    change.mutate({ action: { type: 'changePassword', newPassword }, credential }),
  );
  return {
    form,
    submitForm: () => void submitForm(),
    isSubmitting: change.isPending,
    errorText: useErrorText(change.error),
  };
}
