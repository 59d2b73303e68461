import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { passwordSchema } from '@tern/protocol';
import { noop } from 'es-toolkit';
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

  function requestCode(): void {
    signIn.reset();
    const address = addressInputSchema.safeParse(form.getValues('address')).data;
    if (address) {
      form.clearErrors('password');
      codeRequest.mutate({ type: 'signIn', address });
    } else {
      // Unlike `trigger`, a failed submit makes the form validate the address again on each change.
      const showErrors = form.handleSubmit(noop);
      void showErrors().then(() => form.clearErrors('password'));
    }
  }

  return {
    form,
    submitForm: () => void form.handleSubmit((values) => signIn.mutate(values))(),
    isSubmitting: signIn.isPending,
    errorText: useErrorText(signIn.error ?? codeRequest.error),
    requestCode,
    isRequestingCode: codeRequest.isPending,
  };
}
