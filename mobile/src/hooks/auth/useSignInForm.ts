import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { passwordSchema } from '@tern/protocol';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAppServices } from '@/context/AppContext';
import { useErrorText } from '@/hooks/app/useErrorText';

import { addressInputSchema } from './addressInput';
import type { AuthForm } from './AuthForm';
import { useCodeRequest } from './useCodeRequest';
import { useDefaultAddressInput } from './useDefaultAddressInput';

const signInFormSchema = z.object({ address: addressInputSchema, password: passwordSchema });

interface SignInForm extends AuthForm<typeof signInFormSchema> {
  requestCode: () => void;
  isRequestingCode: boolean;
}

export function useSignInForm(): SignInForm {
  const { auth } = useAppServices();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { address: useDefaultAddressInput(), password: '' },
  });
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    mutationFn: ({ address, password }: z.output<typeof signInFormSchema>) =>
      auth.signInWithPassword(address, password),
    onMutate: codeRequest.reset,
  });

  function requestCodeForAddress(): void {
    signIn.reset();
    form.clearErrors('password');
    const address = addressInputSchema.safeParse(form.getValues('address')).data;
    if (address) {
      codeRequest.mutate({ type: 'signIn', address });
    }
  }

  return {
    form,
    submitForm: () => void form.handleSubmit((values) => signIn.mutate(values))(),
    isSubmitting: signIn.isPending,
    errorText: useErrorText(signIn.error ?? codeRequest.error),
    // Submitting shows the address's error, and validates it again on each change. A code needs no password.
    requestCode: () =>
      void form
        .handleSubmit(() => undefined)()
        .then(requestCodeForAddress),
    isRequestingCode: codeRequest.isPending,
  };
}
