import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, newPasswordSchema } from '@tern/protocol';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useErrorText } from '@/hooks/app/useErrorText';

import { addressInputSchema, type AddressInput } from './addressInput';
import type { AuthForm } from './AuthForm';
import { useCodeRequest } from './useCodeRequest';

const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  address: addressInputSchema,
  password: newPasswordSchema,
  discoverableByPhone: z.boolean(),
});

export function useSignUpForm(address: AddressInput): AuthForm<typeof signUpFormSchema> {
  const form = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', address, password: '', discoverableByPhone: false },
  });
  const codeRequest = useCodeRequest();
  return {
    form,
    submitForm: () => void form.handleSubmit((values) => codeRequest.mutate({ type: 'signUp', ...values }))(),
    isSubmitting: codeRequest.isPending,
    errorText: useErrorText(codeRequest.error),
  };
}
