import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@tern/protocol';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useErrorText } from '@/hooks/app/useErrorText';

import { addressInputSchema, type AddressInput } from './addressInput';
import type { AuthForm } from './AuthForm';
import { useCodeRequest } from './useCodeRequest';

const resetFormSchema = z.object({ address: addressInputSchema, password: newPasswordSchema });

export function useResetPasswordForm(address: AddressInput): AuthForm<typeof resetFormSchema> {
  const form = useForm({ resolver: zodResolver(resetFormSchema), defaultValues: { address, password: '' } });
  const codeRequest = useCodeRequest();
  return {
    form,
    submitForm: () => void form.handleSubmit((values) => codeRequest.mutate({ type: 'resetPassword', ...values }))(),
    isSubmitting: codeRequest.isPending,
    errorText: useErrorText(codeRequest.error),
  };
}
